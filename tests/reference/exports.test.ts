import { execFileSync } from "node:child_process";
import path from "node:path";
import {
  exportProject,
  type ExportRequest,
} from "../../packages/app/src/services/export/exportProject";
import {
  buildExportRequest,
  createBackup,
  createTestStorage,
  deleteTestDirectories,
  insertRecords,
  readSnapshot,
  restoreDocuments,
  type TestStorage,
} from "../../packages/app/test/backup/testStorage";
import {
  buildProject,
  buildRecords,
  buildStation,
} from "../../packages/shared/test/formats/recordBuilders";
import { readOgrFeatures, type OgrFeature } from "./ogrinfo";
import { insertRealNotebook } from "./realNotebook";
import { getReferencePath } from "./referenceData";

type SourceStation = ReturnType<typeof insertRealNotebook>["stations"][number];

const edgeCaseText = `]]> <b>&amp; "é" 'ß' \u0001\u000B\uFFFF 🪨\r\n-- <?xml`;
const edgeCaseProject = buildProject({ name: edgeCaseText });
const edgeCaseStations = [
  { code: edgeCaseText, name: edgeCaseText, notes: edgeCaseText, lon: 180, lat: -90, alt: -1e-7 },
  { code: "B", lat: 1e-7, lon: -1e-7, chronoUnitId: "Bajocian" },
  { code: "C", lat: null, lon: null },
].map((fields) => buildStation(edgeCaseProject, fields));

let storage: TestStorage;
let realProjectId: string;
/** The source stations in the order of an export. */
let stationsByTime: SourceStation[];

beforeAll(async () => {
  storage = await createTestStorage();
  const { projectId, stations } = insertRealNotebook(storage.notebook);
  realProjectId = projectId;
  stationsByTime = stations.sort(
    (a, b) => a.observedAt.localeCompare(b.observedAt) || (a.code < b.code ? -1 : 1),
  );
  await insertRecords(
    storage,
    buildRecords({ projects: [edgeCaseProject], stations: edgeCaseStations }),
  );
});
afterAll(deleteTestDirectories);

async function exportFile(fields: Partial<ExportRequest>) {
  const request = buildExportRequest({ projectId: realProjectId, format: "csv", ...fields });
  const { files } = await exportProject(storage, request);
  return path.join(storage.directory, files[0]?.path ?? "");
}

async function readWithOgr(fields: Partial<ExportRequest>, openOptions?: readonly string[]) {
  return readOgrFeatures(await exportFile(fields), openOptions);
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

function listExpectedAttitudes() {
  return stationsByTime.flatMap(({ code, measurements }) =>
    measurements.map((source) =>
      source.kind === "plane"
        ? [code, source.dipDir, source.dip]
        : [code, source.trend, source.plunge],
    ),
  );
}

function listAttitudes(features: readonly OgrFeature[]) {
  return features
    .filter(({ properties }) => properties.kind)
    .map(({ properties: { station, dip_direction, dip, trend, plunge } }) => [
      station,
      dip_direction ?? trend,
      dip ?? plunge,
    ]);
}

test("the reference notebook has 93 stations and 646 measurements", () => {
  expect([stationsByTime.length, listExpectedAttitudes().length]).toEqual([93, 646]);
});

describe.each([
  ["gpx", "schemas/gpx.xsd"],
  ["kml", "schemas/ogckml22.xsd"],
] as const)("%s", (format, schemaPath) => {
  test.each([
    ["the real notebook", () => realProjectId],
    ["markup, control characters and extreme coordinates", () => edgeCaseProject.id],
  ])("is valid for %s", async (_name, getProjectId) => {
    const filePath = await exportFile({ format, projectId: getProjectId() });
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
  expect(listAttitudes(features)).toEqual(listExpectedAttitudes());
});

describe.each(["comma", "semicolon"] as const)("the %s CSV file", (csvDialect) => {
  const openOptions = [
    "AUTODETECT_TYPE=YES",
    "X_POSSIBLE_NAMES=longitude",
    "Y_POSSIBLE_NAMES=latitude",
  ];

  test("gives GDAL every attitude as a number", async () => {
    expect(listAttitudes(await readWithOgr({ csvDialect }, openOptions))).toEqual(
      listExpectedAttitudes(),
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
  const target = await createTestStorage();
  await restoreDocuments(target, await createBackup(storage), "merge");
  expect(await readSnapshot(target)).toEqual(await readSnapshot(storage));
});
