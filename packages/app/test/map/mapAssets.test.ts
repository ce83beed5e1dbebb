import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { installMapAssets } from "@pendage/map";
import { createTemporaryFileStore } from "../support/temporaryFileStore";

test("every glyph range exists, bundled or not", async () => {
  const directory = fileURLToPath(await installMapAssets(createTemporaryFileStore()));
  expect(readdirSync(path.join(directory, "glyphs/noto-sans"))).toHaveLength(256);
});

test("a second launch writes nothing", async () => {
  const fileStore = createTemporaryFileStore();
  await installMapAssets(fileStore);
  const writeFile = vi.spyOn(fileStore, "writeFile");
  await installMapAssets(fileStore);
  expect(writeFile).not.toHaveBeenCalled();
});

test("the files of an older version are deleted", async () => {
  const fileStore = createTemporaryFileStore();
  await fileStore.writeFile("map-assets/old/sprite.json", "{}");
  await installMapAssets(fileStore);
  expect(existsSync(fileURLToPath(fileStore.getUri("map-assets/old")))).toBe(false);
});
