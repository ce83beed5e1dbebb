import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createNodeFileStore } from "../fakes/nodeFileStore";

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true, force: true });
});

/** Returns an empty FileStore whose directory is deleted after the test file. */
export function createTemporaryFileStore() {
  const directory = mkdtempSync(path.join(tmpdir(), "pendage-test-"));
  directories.push(directory);
  return createNodeFileStore(directory);
}
