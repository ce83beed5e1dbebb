import { joinPhrases } from "@pendage/shared";
import { getLocales } from "expo-localization";
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from "expo-speech-recognition";
import { Platform } from "react-native";
import type {
  DictationStatus,
  SpeechRecognizer,
  TranscriptionEndReason,
  TranscriptionListener,
  TranscriptionSession,
} from "../services/SpeechRecognizer";

/** Below API level 33, Android treats `requiresOnDeviceRecognition` as a hint and may upload audio. */
const MINIMUM_ANDROID_API_LEVEL = 33;

const END_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, TranscriptionEndReason>> = {
  "no-speech": "completed",
  "speech-timeout": "completed",
  interrupted: "interrupted",
  "audio-capture": "interrupted",
  busy: "interrupted",
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "language-not-supported": "unavailable",
};

/** Returns `languageTag` if listed, else another region of its language: "fr-FR" for "fr-MA". */
function findLocale(locales: string[], languageTag: string): string | undefined {
  if (locales.includes(languageTag)) return languageTag;
  const [language = ""] = languageTag.split("-");
  const mainLocale = language === "en" ? "en-US" : `${language}-${language.toUpperCase()}`;
  return locales.includes(mainLocale)
    ? mainLocale
    : locales.find((locale) => locale.startsWith(`${language}-`));
}

function isDeviceSupported(): boolean {
  if (Platform.OS !== "android") return true;
  return (
    Platform.Version >= MINIMUM_ANDROID_API_LEVEL &&
    ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
  );
}

async function getDictationStatus(): Promise<DictationStatus> {
  const { languageTag } = getLocales()[0];
  if (!isDeviceSupported()) return { availability: "deviceUnsupported", locale: languageTag };

  // On iOS, `installedLocales` lists on-device languages only because of our patch in patches/.
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const installedLocale = findLocale(installedLocales, languageTag);
  if (installedLocale) return { availability: "ready", locale: installedLocale };

  const locale = findLocale(locales, languageTag);
  if (!locale) return { availability: "languageUnsupported", locale: languageTag };
  return {
    availability: Platform.OS === "android" ? "languageDownloadable" : "systemDictationDisabled",
    locale,
  };
}

function startTranscription(locale: string, listener: TranscriptionListener): TranscriptionSession {
  let finalText = "";
  let endReason: TranscriptionEndReason = "completed";
  let isStopRequested = false;

  const subscriptions = [
    // Android and iOS 18 start a new transcript after each final result.
    ExpoSpeechRecognitionModule.addListener("result", ({ results: [result], isFinal }) => {
      if (!result) return;
      const transcript = joinPhrases(finalText, result.transcript);
      if (isFinal) finalText = transcript;
      listener.onTranscript(transcript);
    }),
    // Android can report a "client" error in response to stop().
    ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
      if (!isStopRequested) endReason = END_REASONS[error] ?? "failed";
    }),
    ExpoSpeechRecognitionModule.addListener("end", () => {
      removeSubscriptions();
      listener.onEnd(endReason);
    }),
  ];
  function removeSubscriptions(): void {
    for (const subscription of subscriptions) subscription.remove();
  }

  ExpoSpeechRecognitionModule.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    iosTaskHint: "dictation",
  });

  return {
    stop() {
      isStopRequested = true;
      ExpoSpeechRecognitionModule.stop();
    },
    abort() {
      removeSubscriptions();
      ExpoSpeechRecognitionModule.abort();
    },
  };
}

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  return {
    getDictationStatus,
    transcribe: startTranscription,
    // On-device recognition needs no speech permission, whose iOS prompt says audio goes to Apple.
    async requestMicrophonePermission() {
      const { granted, canAskAgain } =
        await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "denied" : "blocked";
    },
    async downloadDictationLanguage(locale) {
      await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
    },
  };
}
