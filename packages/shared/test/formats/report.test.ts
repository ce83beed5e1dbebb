import {
  buildStationAggregates,
  renderReportHtml,
  renderStationSheet,
  type NotebookRecords,
  type SheetPhoto,
} from "../../src";
import {
  DEFAULT_SETTINGS,
  buildEntryFields,
  buildPhoto,
  buildPlane,
  buildProject,
  buildRecords,
  buildStation,
} from "./recordBuilders";

const project = buildProject();
const station = buildStation(project, { chronoUnitId: "Jurassic" });

function renderSheet(
  records: Partial<NotebookRecords>,
  { photos = [] as SheetPhoto[], settings = DEFAULT_SETTINGS, projectName = project.name } = {},
) {
  const sheets = buildStationAggregates(buildRecords(records)).map((aggregate) =>
    renderStationSheet({ projectName, aggregate, photos, settings }),
  );
  return renderReportHtml(projectName, sheets);
}

test("the age is on its chart colour", () => {
  expect(renderSheet({ stations: [station] })).toMatch(/background:#34B2C9.*Jurassic/s);
});

test("attitudes follow the chosen notation, which the sheet names", () => {
  const settings = { ...DEFAULT_SETTINGS, attitudeNotation: "quadrant" as const };
  const records = { stations: [station], measurements: [buildPlane(station)] };
  expect(renderSheet(records, { settings })).toMatch(/N28E 32SE.*Planes: Quadrant/s);
});

test("a section without content has no heading", () => {
  expect(renderSheet({ stations: [station] })).not.toContain("<h2>");
});

test("a station without a position says so", () => {
  const stations = [buildStation(project, { lat: null, lon: null })];
  expect(renderSheet({ stations })).toContain("No position recorded");
});

test("markup in any typed field stays text", () => {
  const text = "<script>";
  const textFields = { code: text, name: text, address: text, lithology: text, texture: text };
  const markupStation = buildStation(project, { ...textFields, notes: text });
  const entryFields = buildEntryFields(markupStation);
  const records = {
    stations: [markupStation],
    measurements: [buildPlane(markupStation, { label: text })],
    minerals: [{ ...entryFields, name: text, abundancePct: null }],
    fossils: [{ ...entryFields, taxon: text, preservation: text }],
    samples: [{ ...entryFields, code: text, description: text }],
  };
  const photos = [{ photo: buildPhoto(station, { caption: text }), imageUri: null, shapes: [] }];
  expect(renderSheet(records, { photos, projectName: text })).not.toContain(text);
});

test("the document forbids network requests", () => {
  expect(renderSheet({})).toContain("default-src 'none'; img-src data:;");
});
