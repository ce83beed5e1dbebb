import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { createDeviceDocumentPicker } from "../../src/device/documentPicker";
import { createDevicePrinter } from "../../src/device/printer";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

function createCacheFile(path: string, content: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

describe("the printer", () => {
  function mockPrintedFile() {
    const file = createCacheFile("Print/1.pdf", "%PDF");
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
    return file;
  }

  test("asks for A4, which is not the library's default", async () => {
    mockPrintedFile();
    await createDevicePrinter().renderPdf("<p>");
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ width: 595, height: 842 }),
    );
  });

  test("returns the PDF and deletes the library's copy", async () => {
    const file = mockPrintedFile();
    const bytes = await createDevicePrinter().renderPdf("<p>");
    expect([String.fromCharCode(...bytes), file.exists]).toEqual(["%PDF", false]);
  });
});

describe("the document picker", () => {
  /** iOS returns its own copy in the cache. Android returns the provider's document. */
  function mockPickedFile() {
    const file = createCacheFile(
      Platform.OS === "ios" ? "DocumentPicker/A.zip" : "provider/7",
      "PK",
    );
    const assets = [{ name: "backup.zip", uri: file.uri, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  }

  test("returns no document when it is dismissed", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await createDeviceDocumentPicker().pickDocuments()).toEqual([]);
  });

  test("returns a copy in the cache under the user's file name", async () => {
    mockPickedFile();
    expect(await createDeviceDocumentPicker().pickDocuments()).toEqual([
      { name: "backup.zip", uri: expect.stringContaining("/DocumentPicker/") },
    ]);
  });

  test("deletes the copy on release", async () => {
    mockPickedFile();
    const picker = createDeviceDocumentPicker();
    const [document] = await picker.pickDocuments();
    await picker.releaseDocuments();
    expect(new File(document?.uri ?? "").exists).toBe(false);
  });
});
