import { File } from "expo-file-system";
import { createDeviceFileStore } from "../../src/device/fileStore";

// jest-expo supplies an in-memory implementation of expo-file-system's native module.
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

test("a write creates its directories and replaces the old content", async () => {
  const fileStore = createDeviceFileStore();
  await fileStore.writeFile("photos/a/note.json", "old");
  await fileStore.writeFile("photos/a/note.json", "Grès");
  expect(await fileStore.readText("photos/a/note.json")).toBe("Grès");
});

test("a write that fails leaves the old content", async () => {
  const fileStore = createDeviceFileStore();
  await fileStore.writeFile("photos/note.json", "old");
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("ENOSPC");
  });
  await expect(fileStore.writeFile("photos/note.json", "new")).rejects.toThrow("ENOSPC");
  expect(await fileStore.readText("photos/note.json")).toBe("old");
});

test("an empty file has size 0 and a missing file has none", async () => {
  const fileStore = createDeviceFileStore();
  await fileStore.writeFile("tiles/0/0/0", new Uint8Array());
  expect([
    await fileStore.getFileSize("tiles/0/0/0"),
    await fileStore.getFileSize("tiles/0/0/1"),
  ]).toEqual([0, null]);
});

test("a streamed file appears only when it is closed", async () => {
  const fileStore = createDeviceFileStore();
  const writer = await fileStore.openWriter("exports/backup.zip");
  await writer.write(Uint8Array.of(1, 2, 3));
  expect(await fileStore.getFileSize("exports/backup.zip")).toBeNull();
  await writer.close();
  expect(await fileStore.getFileSize("exports/backup.zip")).toBe(3);
});

test("a reader returns the bytes at an offset", async () => {
  const fileStore = createDeviceFileStore();
  await fileStore.writeFile("exports/data", Uint8Array.of(1, 2, 3, 4));
  const reader = await fileStore.openReader(fileStore.getUri("exports/data"));
  expect([...(await reader.read(1, 2))]).toEqual([2, 3]);
});

test("deleting a directory deletes its files", async () => {
  const fileStore = createDeviceFileStore();
  await fileStore.writeFile("tiles/layer/1/2/3", "tile");
  await fileStore.deletePath("tiles/layer");
  expect(await fileStore.listDirectory("tiles/layer")).toEqual([]);
});
