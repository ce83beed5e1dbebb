import type { DocumentPicker } from "@pendage/app/src/services/DocumentPicker";

function chooseFiles(): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.multiple = true;
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

/** The browser's file chooser. Its documents have blob: URIs. */
export function createDevDocumentPicker(): DocumentPicker {
  const objectUrls: string[] = [];
  return {
    async pickDocuments() {
      const files = await chooseFiles();
      const documents = files.map((file) => ({ name: file.name, uri: URL.createObjectURL(file) }));
      objectUrls.push(...documents.map(({ uri }) => uri));
      return documents;
    },
    async releaseDocuments() {
      for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    },
  };
}
