import { execFileSync } from "node:child_process";
import path from "node:path";
import { startFakePrinterServer } from "../../dev/fakePrinter/server";
import { createDevPrinter } from "../../dev/src/services/printer";
import { exportProject } from "../../packages/app/src/services/export/exportProject";
import {
  buildExportRequest,
  createTestStorage,
  deleteTestDirectories,
} from "../../packages/app/test/backup/testStorage";
import {
  buildPlane,
  buildProject,
  buildRecords,
  buildStation,
} from "../../packages/shared/test/formats/recordBuilders";

const project = buildProject();
const noteWords = Array.from({ length: 900 }, (_, index) => `word${index}`);
const longStation = buildStation(project, { code: "ST-002", notes: noteWords.join(" ") });
const dipDirections = Array.from({ length: 60 }, (_, index) => 100 + index);
const records = buildRecords({
  projects: [project],
  stations: [buildStation(project), longStation, buildStation(project, { code: "ST-003" })],
  measurements: dipDirections.map((dipDir) => buildPlane(longStation, { dipDir })),
});

let pages: string[];

// Chromium prints the report, and Poppler reads back the text of each page.
beforeAll(async () => {
  const server = await startFakePrinterServer({ port: 0 });
  try {
    const storage = await createTestStorage(records);
    const { files } = await exportProject(
      { ...storage, printer: createDevPrinter(server.origin) },
      buildExportRequest({ projectId: project.id, format: "pdf" }),
    );
    const pdfPath = path.join(storage.directory, files[0]?.path ?? "");
    pages = execFileSync("pdftotext", ["-layout", pdfPath, "-"])
      .toString()
      .split("\f")
      .slice(0, -1);
  } finally {
    await server.close();
  }
});
afterAll(deleteTestDirectories);

test("each station starts a page, and a long one continues under its own heading", () => {
  const codes = pages.map((page) => page.match(/ST-\d+/g)?.join("+"));
  expect(codes.join(" ")).toMatch(/^ST-001( ST-002){2,} ST-003$/);
});

test("no measurement of a long station is cut", () => {
  expect(pages.join("").match(/\d{3}\/32/g)).toEqual(dipDirections.map((dipDir) => `${dipDir}/32`));
});

test("no word of long notes is cut", () => {
  expect(pages.join("").match(/word\d+/g)).toEqual(noteWords);
});
