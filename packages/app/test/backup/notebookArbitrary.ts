import { LINE_TYPES, PLANE_TYPES, type NotebookRecords } from "@pendage/shared";
import fc from "fast-check";
import {
  buildAnnotatedPhoto,
  buildChecklistItem,
  buildEntryFields,
  buildLine,
  buildPhoto,
  buildPlane,
  buildProject,
  buildRecords,
  buildStation,
} from "../../../shared/test/formats/recordBuilders";

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('"', "'", "\\", "\n", "\r", "\u2028", "<", "=", "🪨"),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
  ),
});
const nameArbitrary = textArbitrary.map((text) => `(${text})`);

/** SQLite stores -0 as 0. */
function createNumberArbitrary(min: number, max: number) {
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

const azimuthArbitrary = createNumberArbitrary(0, 359.999);
const inclinationArbitrary = createNumberArbitrary(0, 90);

function createListArbitrary<Item>(itemArbitrary: fc.Arbitrary<Item>) {
  return fc.array(itemArbitrary, { maxLength: 3 });
}

const stationArbitrary = fc.record({
  position: fc.option(
    fc.record({ lat: createNumberArbitrary(-90, 90), lon: createNumberArbitrary(-180, 180) }),
  ),
  fields: fc.record({
    name: fc.option(textArbitrary),
    alt: fc.option(createNumberArbitrary(-400, 8800)),
    lithology: textArbitrary,
    notes: textArbitrary,
    isAddressManual: fc.boolean(),
  }),
  planes: createListArbitrary(
    fc.record({
      structureType: fc.constantFrom(...PLANE_TYPES),
      dipDir: azimuthArbitrary,
      dip: inclinationArbitrary,
      label: fc.option(textArbitrary),
      isOverturned: fc.boolean(),
    }),
  ),
  lines: createListArbitrary(
    fc.record({
      structureType: fc.constantFrom(...LINE_TYPES),
      trend: azimuthArbitrary,
      plunge: inclinationArbitrary,
    }),
  ),
  minerals: createListArbitrary(
    fc.record({ name: nameArbitrary, abundancePct: fc.option(fc.nat(100)) }),
  ),
  fossils: createListArbitrary(
    fc.record({ taxon: nameArbitrary, preservation: fc.option(textArbitrary) }),
  ),
  samples: createListArbitrary(fc.record({ code: nameArbitrary, description: textArbitrary })),
  photos: createListArbitrary(
    fc.record({ caption: textArbitrary, hasScale: fc.option(fc.boolean()) }),
  ),
});

export const notebookArbitrary: fc.Arbitrary<NotebookRecords> = fc
  .record({
    projects: createListArbitrary(
      fc.record({ name: nameArbitrary, stations: createListArbitrary(stationArbitrary) }),
    ),
    checklistLabels: createListArbitrary(nameArbitrary),
  })
  .map(({ projects, checklistLabels }) => {
    const records = buildRecords({ checklistItems: checklistLabels.map(buildChecklistItem) });
    for (const { name, stations } of projects) {
      const project = buildProject({ name });
      records.projects.push(project);
      stations.forEach((values, index) => {
        const position = values.position ?? { lat: null, lon: null };
        const station = buildStation(project, { code: `S${index}`, ...position, ...values.fields });
        const planes = values.planes.map((fields) => buildPlane(station, fields));
        const lines = values.lines.map((fields, lineIndex) =>
          buildLine(station, { ...fields, parentMeasurementId: planes[lineIndex]?.id ?? null }),
        );
        const withEntryFields = <Fields>(fields: Fields) => ({
          ...buildEntryFields(station),
          ...fields,
        });
        records.stations.push(station);
        records.measurements.push(...lines, ...planes);
        records.minerals.push(...values.minerals.map(withEntryFields));
        records.fossils.push(...values.fossils.map(withEntryFields));
        records.samples.push(...values.samples.map(withEntryFields));
        records.photos.push(
          ...values.photos.map((fields) =>
            (fields.hasScale ? buildAnnotatedPhoto : buildPhoto)(station, fields),
          ),
        );
      });
    }
    return records;
  });
