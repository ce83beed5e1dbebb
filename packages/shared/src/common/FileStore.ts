export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  byteCount: number;
  /** Milliseconds since the Unix epoch; 0 for a directory. */
  modifiedAtMs: number;
}

export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  /** Publishes the file at its path. */
  close(): Promise<void>;
  /** Discards the written chunks. */
  abort(): Promise<void>;
}

export interface FileReader {
  byteCount: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

/**
 * The app's private files. Every `path` is relative to one root directory and uses "/", because the
 * absolute location changes at each iOS update. Every write creates its parent directories,
 * replaces an existing file, and is atomic: a reader never sees a partial file.
 */
export interface FileStore {
  /** Returns the URI that an image view, the map or the share sheet loads. Never store it. */
  getUri(path: string): string;
  /** Returns null when no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Copies the file at `sourceUri`, such as a camera or picker result, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns an empty list when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  openWriter(path: string): Promise<FileWriter>;
  /** Opens `uri`, from a picker or from `getUri`, for random access. */
  openReader(uri: string): Promise<FileReader>;
  getFreeByteCount(): Promise<number>;
}
