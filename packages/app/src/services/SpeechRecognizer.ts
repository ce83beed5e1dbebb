import type { PermissionState } from "./PermissionState";

/** Whether the phone can transcribe its own language without sending audio anywhere. */
export type DictationAvailability =
  | "ready"
  /** Android: the app can ask the system to download the language. */
  | "languageDownloadable"
  /** iOS: the system downloads the language once its own Dictation setting is on. */
  | "systemDictationDisabled"
  | "languageUnsupported"
  /** Android 12 and older, or no on-device recognition service. */
  | "deviceUnsupported";

export interface DictationStatus {
  availability: DictationAvailability;
  /** A BCP 47 tag: the recognizer's closest match to the phone's language. */
  locale: string;
}

export type TranscriptionEndReason =
  "completed" | "interrupted" | "denied" | "unavailable" | "failed";

export interface TranscriptionListener {
  /** Receives the whole transcript so far. Its last words may still be revised. */
  onTranscript(transcript: string): void;
  /** Called once, unless the session is aborted. */
  onEnd(reason: TranscriptionEndReason): void;
}

export interface TranscriptionSession {
  /** Stops recording. A final transcript may follow, then `onEnd`. */
  stop(): void;
  /** Stops recording and calls the listener no more. */
  abort(): void;
}

export interface SpeechRecognizer {
  getDictationStatus(): Promise<DictationStatus>;
  requestMicrophonePermission(): Promise<PermissionState>;
  /** Resolves when the system has finished or scheduled the download. */
  downloadDictationLanguage(locale: string): Promise<void>;
  /** `locale` must come from a "ready" status. */
  transcribe(locale: string, listener: TranscriptionListener): TranscriptionSession;
}
