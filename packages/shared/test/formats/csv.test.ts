import fc from "fast-check";
import Papa from "papaparse";
import { generateCsv, type CsvDialect, type NotebookRecords, type Station } from "../../src";
import {
  buildExportDocument,
  buildLine,
  buildPlane,
  buildProject,
  buildStation,
} from "./recordBuilders";

const project = buildProject();
const station = buildStation(project);

function formatCsv(records: Partial<NotebookRecords>, dialect: CsvDialect = "comma") {
  return [...generateCsv(buildExportDocument(records), dialect)].join("");
}

function parseRows(records: Partial<NotebookRecords>, dialect: CsvDialect = "comma") {
  const delimiter = dialect === "comma" ? "," : ";";
  const options = { header: true, delimiter, newline: "\r\n", skipEmptyLines: true } as const;
  return Papa.parse<Record<string, string>>(formatCsv(records, dialect), options).data;
}

function parseStationRow(fields: Partial<Station>, dialect?: CsvDialect) {
  return parseRows({ stations: [buildStation(project, fields)] }, dialect)[0];
}

test("each measurement is a row that repeats its station's fields", () => {
  const measurements = [buildPlane(station), buildLine(station, { trend: 40, plunge: 5 })];
  expect(parseRows({ stations: [station], measurements })).toMatchObject([
    { station: "ST-001", latitude: "46.7103", dip_direction: "118", dip: "32", strike: "28" },
    { station: "ST-001", latitude: "46.7103", dip: "", trend: "40", plunge: "5" },
  ]);
});

test("a station without measurements still has a row", () => {
  expect(parseRows({ stations: [station] })).toMatchObject([{ station: "ST-001", kind: "" }]);
});

test("the file starts with a byte order mark", () => {
  expect(formatCsv({})).toMatch(/^\uFEFFproject,station,/);
});

test("a line down the dip of its plane has a rake of 90", () => {
  const plane = buildPlane(station);
  const measurements = [plane, buildLine(station, { parentMeasurementId: plane.id })];
  expect(parseRows({ stations: [station], measurements })[1]?.rake).toBe("90");
});

test("an azimuth of 359.96 is written as 0", () => {
  const measurements = [buildPlane(station, { dipDir: 359.96 })];
  expect(parseRows({ stations: [station], measurements })[0]?.dip_direction).toBe("0");
});

test("the applied declination is reported and not added again", () => {
  const measurements = [buildPlane(station, { dipDir: 102, declinationApplied: 12 })];
  expect(parseRows({ stations: [station], measurements })).toMatchObject([
    { dip_direction: "102", declination_applied: "12" },
  ]);
});

test.each(["=1+1", "+33 6", "-2 m below the marl", "@SUM(A1)", "\t=1", " =1", "=A1\nB"])(
  "the text %j cannot start a formula",
  (notes) => {
    expect(parseStationRow({ notes })?.notes).toBe(`'${notes}`);
  },
);

test.each([
  ["comma", "-90.712"],
  ["semicolon", "-90,712"],
] as const)("a negative number stays a number in the %s dialect", (dialect, expected) => {
  expect(parseStationRow({ lon: -90.712 }, dialect)?.longitude).toBe(expected);
});

test("text that holds the other dialect's delimiter is quoted", () => {
  const stations = [buildStation(project, { notes: "marl;=1+1" })];
  expect(formatCsv({ stations })).toContain('"marl;=1+1"');
});

test("any text survives a round trip in both dialects", () => {
  const unit = fc.oneof(fc.constantFrom(",", ";", '"', "\n", "\r\n", "é"), fc.string());
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom("comma", "semicolon"), (text, dialect) => {
      expect(parseStationRow({ notes: `Grès ${text}` }, dialect)?.notes).toBe(`Grès ${text}`);
    }),
    { seed: 7 },
  );
});
