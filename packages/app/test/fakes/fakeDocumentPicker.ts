import type { DocumentPicker, PickedDocument } from "../../src/services/DocumentPicker";

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the result of later picks. The default, [], is a dismissed picker. */
  setDocuments(documents: PickedDocument[]): void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let pickedDocuments: PickedDocument[] = [];
  return {
    pickDocuments: async () => pickedDocuments,
    releaseDocuments: async () => undefined,
    setDocuments(documents) {
      pickedDocuments = documents;
    },
  };
}
