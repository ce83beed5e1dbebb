import type { NotebookRecords } from "@pendage/shared";
import {
  buildAnnotatedPhoto,
  buildChecklistItem,
  buildEntryFields,
  buildLine,
  buildPhoto,
  buildPlane,
  buildProject,
  buildStation,
} from "../../../shared/test/formats/recordBuilders";

/** One project with two stations and a record of every kind. */
export function buildSampleRecords() {
  const project = buildProject({ nextStationNumber: 3 });
  const quarry = buildStation(project, {
    name: "Carrière de Revigny",
    rockType: "limestone",
    lithology: "crinoidal",
    chronoUnitId: "Bajocian",
    hclTest: "strong",
    notes: "Hardground at the top of bed 4.",
    nextSampleNumber: 2,
  });
  const cave = buildStation(project, { code: "ST-002", lat: null, lon: null, alt: null });
  const plane = buildPlane(quarry);
  const photo = buildAnnotatedPhoto(quarry, {
    caption: "North face",
    aiLabels: [{ label: "Limestone", score: 0.8, category: "rock", decision: "accepted" }],
  });
  const records: NotebookRecords = {
    projects: [project],
    stations: [quarry, cave],
    // The line comes first, to cover a reference to a row that is inserted later.
    measurements: [buildLine(quarry, { parentMeasurementId: plane.id }), plane],
    minerals: [{ ...buildEntryFields(quarry), name: "Calcite", abundancePct: 90 }],
    fossils: [{ ...buildEntryFields(quarry), taxon: "Pentacrinus", preservation: "Ossicles" }],
    samples: [{ ...buildEntryFields(quarry), code: "ST-001-A", description: "Bed 4" }],
    photos: [photo, buildPhoto(cave)],
    checklistItems: [buildChecklistItem("Hammer")],
  };
  return { records, project, quarry, cave, plane, photo };
}
