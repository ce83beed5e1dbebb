import type { DictationAvailability } from "../../services/SpeechRecognizer";

export type UnavailableReason = Exclude<DictationAvailability, "ready">;

/** Why dictation cannot run on this phone, and how to get it. */
export const UNAVAILABLE_MESSAGES: Record<UnavailableReason, { title: string; message: string }> = {
  languageDownloadable: {
    title: "Your language is not installed",
    message:
      "Download it once with a connection. Dictation then works anywhere, and your voice stays on the phone.",
  },
  systemDictationDisabled: {
    title: "Offline dictation is not ready",
    message:
      "In the phone’s Settings, turn on General, Keyboard, Enable Dictation, then wait on Wi-Fi for your language. Some languages and older iPhones only dictate online, which Pendage never does.",
  },
  languageUnsupported: {
    title: "No offline dictation in your language",
    message:
      "Pendage never sends your voice to a server. To dictate, set the phone to a language that it can transcribe offline.",
  },
  deviceUnsupported: {
    title: "This phone cannot dictate offline",
    message:
      "It needs Android 13 or later with on-device speech recognition. Pendage never sends your voice to a server.",
  },
};
