import { execFileSync } from "node:child_process";
import path from "node:path";
import type { NotebookRecords } from "@pendage/shared";
import {
  exportProject,
  type ExportRequest,
} from "../../packages/app/src/services/export/exportProject";
import {
  buildExportRequest,
  createBackup,
  createTestStorage,
  deleteTestDirectories,
  readSnapshot,
  restoreDocuments,
} from "../../packages/app/test/backup/testStorage";
import {
  buildLine,
  buildPlane,
  buildProject,
  buildRecords,
  buildStation,
} from "../../packages/shared/test/formats/recordBuilders";
import { readOgrFeatures, type OgrFeature } from "./ogrinfo";
import { getReferencePath, readReferenceJson } from "./referenceData";

type SourceMeasurement =
  | { kind: "plane"; dipDir: number; dip: number; label: string }
  | { kind: "line"; trend: number; plunge: number; label: string };

interface SourceStation {
  code: string;
  observedAt: string;
  lat: number;
  lon: number;
  alt: number | null;
  notes: string;
  measurements: SourceMeasurement[];
}

const sourceStations: SourceStation[] = readReferenceJson(
  "notebook/shebandowan_notebook.json",
).stations;
const sourceMeasurements = sourceStations.flatMap((station) => station.measurements);
const project = buildProject({ name: "Shebandowan" });

function buildRealRecords(): NotebookRecords {
  const records = buildRecords({ projects: [project] });
  for (const { code, observedAt, lat, lon, alt, notes, measurements } of sourceStations) {
    const fields = { code, lat, lon, alt, notes, observedAt: new Date(observedAt).toISOString() };
    const station = buildStation(project, fields);
    records.stations.push(station);
    records.measurements.push(
      ...measurements.map((source) =>
        source.kind === "plane" ? buildPlane(station, source) : buildLine(station, source),
      ),
    );
  }
  return records;
}

function buildEdgeCaseRecords(): NotebookRecords {
  const notes = `]]> <b>&amp; "é" 'ß' \u0001\u000B\uFFFF 🪨\r\n-- <?xml`;
  const stations = [
    buildStation(project, { code: notes, name: notes, notes, lon: 180, lat: -90, alt: -1e-7 }),
    buildStation(project, { code: "B", lat: 1e-7, lon: -1e-7, chronoUnitId: "Bajocian" }),
    buildStation(project, { code: "C", lat: null, lon: null }),
  ];
  return buildRecords({ projects: [{ ...project, name: notes }], stations });
}

async function exportFile(records: NotebookRecords, fields: Partial<ExportRequest>) {
  const storage = await createTestStorage(records);
  const request = buildExportRequest({ projectId: project.id, format: "csv", ...fields });
  const { files } = await exportProject(storage, request);
  return path.join(storage.directory, files[0]?.path ?? "");
}

async function readWithOgr(fields: Partial<ExportRequest>, openOptions?: readonly string[]) {
  return readOgrFeatures(await exportFile(buildRealRecords(), fields), openOptions);
}

function listExpectedPoints(stations: readonly SourceStation[]) {
  return stations.map(({ code, lat, lon }) => [
    code,
    expect.closeTo(lon, 7),
    expect.closeTo(lat, 7),
  ]);
}

function listPoints(features: readonly OgrFeature[], codeProperty: string) {
  return features.map(({ properties, point }) => [properties[codeProperty], ...point]);
}

const stationsByTime = [...sourceStations].sort(
  (a, b) => a.observedAt.localeCompare(b.observedAt) || (a.code < b.code ? -1 : 1),
);
const expectedAttitudes = stationsByTime.flatMap(({ code, measurements }) =>
  measurements.map((source) =>
    source.kind === "plane"
      ? [code, source.dipDir, source.dip]
      : [code, source.trend, source.plunge],
  ),
);

function listAttitudes(features: readonly OgrFeature[]) {
  return features
    .filter(({ properties }) => properties.kind)
    .map(({ properties: { station, dip_direction, dip, trend, plunge } }) => [
      station,
      dip_direction ?? trend,
      dip ?? plunge,
    ]);
}

afterEach(deleteTestDirectories);

test("the reference notebook has 93 stations and 646 measurements", () => {
  expect([sourceStations.length, sourceMeasurements.length]).toEqual([93, 646]);
});

describe.each([
  ["gpx", "schemas/gpx.xsd"],
  ["kml", "schemas/ogckml22.xsd"],
] as const)("%s", (format, schemaPath) => {
  test.each([
    ["the real notebook", buildRealRecords],
    ["markup, control characters and extreme coordinates", buildEdgeCaseRecords],
  ])("is valid for %s", async (_name, buildCaseRecords) => {
    const filePath = await exportFile(buildCaseRecords(), { format });
    const xmllintArguments = [
      "--nonet",
      "--noout",
      "--schema",
      getReferencePath(schemaPath),
      filePath,
    ];
    expect(() => execFileSync("xmllint", xmllintArguments, { stdio: "pipe" })).not.toThrow();
  });
});

test.each([
  ["geojson", "station"],
  ["gpx", "name"],
  ["kml", "Name"],
] as const)(
  "GDAL reads every station of the %s file at its position",
  async (format, codeProperty) => {
    expect(listPoints(await readWithOgr({ format }), codeProperty)).toEqual(
      listExpectedPoints(stationsByTime),
    );
  },
);

test("GDAL reads the notes of the GeoJSON file unchanged", async () => {
  const features = await readWithOgr({ format: "geojson" });
  expect(features.map(({ properties }) => properties.notes ?? "")).toEqual(
    stationsByTime.map(({ notes }) => notes),
  );
});

test("GDAL reads every attitude of the per-measurement GeoJSON file", async () => {
  const features = await readWithOgr({ format: "geojson", geoJsonFeatureUnit: "measurement" });
  expect(listAttitudes(features)).toEqual(expectedAttitudes);
});

describe.each(["comma", "semicolon"] as const)("the %s CSV file", (csvDialect) => {
  const openOptions = [
    "AUTODETECT_TYPE=YES",
    "X_POSSIBLE_NAMES=longitude",
    "Y_POSSIBLE_NAMES=latitude",
  ];

  test("gives GDAL every attitude as a number", async () => {
    expect(listAttitudes(await readWithOgr({ csvDialect }, openOptions))).toEqual(
      expectedAttitudes,
    );
  });

  test("gives GDAL one point per measurement, or per station without one", async () => {
    const rowStations = stationsByTime.flatMap((station) =>
      Array<SourceStation>(Math.max(station.measurements.length, 1)).fill(station),
    );
    expect(listPoints(await readWithOgr({ csvDialect }, openOptions), "station")).toEqual(
      listExpectedPoints(rowStations),
    );
  });
});

test("the real notebook survives a backup and a restore", async () => {
  const source = await createTestStorage(buildRealRecords());
  const target = await createTestStorage();
  await restoreDocuments(target, await createBackup(source), "merge");
  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
});
