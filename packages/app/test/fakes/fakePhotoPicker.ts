import type { PhotoPicker, PickedImage } from "../../src/services/PhotoPicker";

export interface FakePhotoPicker extends PhotoPicker {
  /** What the user picks. An empty list simulates Cancel. */
  selection: PickedImage[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    selection: [{ uri: "fake://library/outcrop.heic", takenAt: null }],
    pickImages: async () => picker.selection,
  };
  return picker;
}
