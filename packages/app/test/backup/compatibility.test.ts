import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { readAnnotation } from "../../src/services/annotationFiles";
import { readRecords } from "../../src/services/export/readRecords";
import { createTestNotebook } from "../support/testNotebook";
import { createTestStorage, deleteTestDirectories, restoreDocuments } from "./testStorage";

const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures");

const EXPECTED_RECORDS = {
  projects: [{ name: "Jura mapping camp", nextStationNumber: 3 }],
  stations: [
    {
      code: "ST-001",
      name: "Carrière de Revigny",
      lat: 46.7103,
      lon: 5.5572,
      chronoUnitId: "Bajocian",
    },
    { code: "ST-002", lat: null, lon: null },
  ],
  measurements: [
    { kind: "line", trend: 118, plunge: 32, parentMeasurementId: expect.any(String) },
    { kind: "plane", structureType: "bedding", dipDir: 118, dip: 32, declinationApplied: 3.1 },
  ],
  minerals: [{ name: "Calcite", abundancePct: 90 }],
  fossils: [{ taxon: "Pentacrinus", preservation: "Ossicles" }],
  samples: [{ code: "ST-001-A", description: "Bed 4" }],
  photos: [{ caption: "North face", aiLabels: [{ label: "Limestone" }] }, { annotationPath: null }],
  checklistItems: [{ label: "Hammer", checked: false }],
};

afterEach(deleteTestDirectories);

async function restoreFixture(name: string) {
  const storage = await createTestStorage();
  const uri = pathToFileURL(path.join(FIXTURE_DIRECTORY, name)).href;
  const summary = await restoreDocuments(storage, [{ name, uri }], "replace");
  return { storage, summary, records: await readRecords(storage.notebook.database, null) };
}

test("the version 1 database opens with all of its records", async () => {
  const bytes = fs.readFileSync(path.join(FIXTURE_DIRECTORY, "notebook-v1.sqlite"));
  const { database } = await createTestNotebook(bytes);
  expect(await readRecords(database, null)).toMatchObject(EXPECTED_RECORDS);
});

describe("the version 1 archive", () => {
  test("restores all of its records", async () => {
    expect((await restoreFixture("backup-v1.zip")).records).toMatchObject(EXPECTED_RECORDS);
  });

  test("restores a readable sketch", async () => {
    const { storage, records } = await restoreFixture("backup-v1.zip");
    const annotationPath = records.photos[0]?.annotationPath ?? null;
    expect(await readAnnotation(storage.fileStore, { annotationPath })).toMatchObject([
      { kind: "stroke" },
      { kind: "arrow" },
      { kind: "text", text: "Hardground" },
    ]);
  });

  test("restores its display settings", async () => {
    const { summary } = await restoreFixture("backup-v1.zip");
    expect(summary.settings).toMatchObject({ attitudeNotation: "french" });
  });
});
