import type { ComponentType } from "react";

export interface Haptics {
  /** The vibration that tells the user that a reading has locked. */
  signalLock(): void;
  signalSelection(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface System {
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet for the `FileStore` file at `path`. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface DateTimeInputProps {
  value: Date;
  onChange: (value: Date) => void;
}

export type DateTimeInput = ComponentType<DateTimeInputProps>;
