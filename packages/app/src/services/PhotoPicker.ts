export interface PickedImage {
  /** A temporary file in any format that the platform decodes, HEIC included. */
  uri: string;
  /** Null when the file does not say when it was taken. */
  takenAt: Date | null;
}

export interface PhotoPicker {
  /** Opens the system picker, which needs no permission. Returns an empty list on cancel. */
  pickImages(): Promise<PickedImage[]>;
}
