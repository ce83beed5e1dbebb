import type { FileStore } from "@pendage/shared";
import { LATER, buildPhoto, buildStation } from "../../../shared/test/formats/recordBuilders";
import { openNotebook } from "../../src/db/notebook";
import type { RestoreMode } from "../../src/services/backup/restoreArchive";
import { TaskCancelledError } from "../../src/services/export/progressTracker";
import { deleteOrphanFiles, type PhotoStorage } from "../../src/services/photoFiles";
import { buildSampleRecords } from "./sampleRecords";
import {
  createBackup,
  createTestStorage,
  deleteTestDirectories,
  readSnapshot,
  restoreDocuments,
  type TestStorage,
} from "./testStorage";

beforeAll(() => void vi.spyOn(console, "warn").mockImplementation(() => undefined));
afterEach(deleteTestDirectories);

const { records, project, quarry, cave, photo } = buildSampleRecords();

// The archive swaps two codes, adds a station and a photo, and has other bytes at a path in use.
const addedStation = buildStation(project, { code: "ST-003" });
const archivedRecords = {
  ...records,
  stations: [
    { ...quarry, code: cave.code, updatedAt: LATER },
    { ...cave, code: quarry.code, updatedAt: LATER },
    addedStation,
  ],
  fossils: [],
  photos: [{ ...photo, updatedAt: LATER }, buildPhoto(addedStation)],
};

/** Wraps `storage` so that `beforeStep` runs before each file operation and SQL statement. */
function interceptSteps(storage: TestStorage, beforeStep: () => void): PhotoStorage {
  function injectFailures<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get(_target, key) {
        const member = Reflect.get(target, key);
        if (typeof member !== "function" || key === "abort") return member;
        return async (...parameters: unknown[]) => {
          // A reader's `close` is synchronous and cannot fail the restore.
          if (!("read" in target && key === "close")) beforeStep();
          const value = await member(...parameters);
          return key === "openReader" || key === "openWriter" ? injectFailures(value) : value;
        };
      },
    });
  }
  let isOpen = false;
  const execute: typeof storage.executor.execute = (sql, parameters) => {
    // SQLite itself rolls back an interrupted transaction, from its journal.
    if (isOpen && sql !== "ROLLBACK") beforeStep();
    return storage.executor.execute(sql, parameters);
  };
  const notebook = openNotebook({ ...storage.executor, execute }, () => "");
  isOpen = true;
  return { notebook, fileStore: injectFailures<FileStore>(storage.fileStore) };
}

async function prepareRestore(mode: RestoreMode) {
  const documents = await createBackup(await createTestStorage(archivedRecords, "archived"));
  const storage = await createTestStorage(records);
  const before = await readSnapshot(storage);
  let stepCount = 0;
  await restoreDocuments(
    interceptSteps(storage, () => stepCount++),
    documents,
    mode,
  );
  return { documents, stepCount, before, after: await readSnapshot(storage) };
}

describe.each(["merge", "replace"] as const)("%s", (mode) => {
  test("gives a photo the archived bytes and deletes its superseded files", async () => {
    const { after } = await prepareRestore(mode);
    const restoredPath = after.records.photos[0]?.filePath ?? "";
    expect(Buffer.from(after.files[restoredPath] ?? "", "hex").toString()).toMatch(/^archived/);
    expect(after.files).not.toHaveProperty([photo.filePath]);
  });

  test.each([
    ["one failure", (stepIndex: number, faultIndex: number) => stepIndex === faultIndex],
    ["a crash", (stepIndex: number, faultIndex: number) => stepIndex >= faultIndex],
  ])("is all or nothing with %s at any step", async (_name, isFaulty) => {
    const { documents, stepCount, before, after } = await prepareRestore(mode);
    expect(stepCount).toBeGreaterThan(50);

    for (let faultIndex = 0; faultIndex < stepCount; faultIndex++) {
      const storage = await createTestStorage(records);
      let stepIndex = 0;
      const faultyStorage = interceptSteps(storage, () => {
        if (isFaulty(stepIndex++, faultIndex)) throw new Error(`Injected at step ${faultIndex}`);
      });
      const [outcome] = await Promise.allSettled([
        restoreDocuments(faultyStorage, documents, mode),
      ]);
      // As at the next start of the app.
      await deleteOrphanFiles(storage);
      const expected = outcome.status === "fulfilled" ? after : before;
      expect(await readSnapshot(storage), `step ${faultIndex}`).toEqual(expected);
    }
  });
});

test("cancelling after a file is written leaves the notebook and its files as they were", async () => {
  const { documents, before } = await prepareRestore("replace");
  const storage = await createTestStorage(records);
  const controller = new AbortController();
  const { openWriter } = storage.fileStore;
  let writerCount = 0;
  storage.fileStore.openWriter = (path) => {
    if (++writerCount === 2) controller.abort();
    return openWriter(path);
  };

  await expect(
    restoreDocuments(storage, documents, "replace", { signal: controller.signal }),
  ).rejects.toThrow(TaskCancelledError);

  expect(await readSnapshot(storage)).toEqual(before);
});
