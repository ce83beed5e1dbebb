export interface PickedDocument {
  name: string;
  /** A URI that `FileStore.openReader` accepts. Valid until `releaseDocuments`. */
  uri: string;
}

export interface DocumentPicker {
  /** Opens the system file picker for one or more files. Resolves to [] when it is dismissed. */
  pickDocuments(): Promise<PickedDocument[]>;
  /** Deletes the app's temporary copies of picked files. The user's originals are not touched. */
  releaseDocuments(): Promise<void>;
}
