import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import { createDeviceSpeechRecognizer } from "../../src/device/speechRecognizer";

const mockListeners = new Map<string, (event?: unknown) => void>();

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "fr-MA" }] }));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    addListener(name: string, listener: () => void) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    getSupportedLocales: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    supportsOnDeviceRecognition: () => true,
  },
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);
const recognizer = createDeviceSpeechRecognizer();
const isAndroid = Platform.OS === "android";

function setPlatformVersion(version: number | string) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

function emitResult(transcript: string, isFinal: boolean) {
  mockListeners.get("result")?.({ isFinal, results: [{ transcript }] });
}

function emitError(error: string) {
  mockListeners.get("error")?.({ error });
  mockListeners.get("end")?.();
}

function startSession() {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  return { ...listener, session: recognizer.transcribe("fr-FR", listener) };
}

beforeEach(() => setPlatformVersion(isAndroid ? 33 : "18.2"));

test("selects an installed region of the phone's language", async () => {
  nativeModule.getSupportedLocales.mockResolvedValue({
    locales: [],
    installedLocales: ["en-US", "fr-CA", "fr-FR"],
  });
  expect(await recognizer.getDictationStatus()).toEqual({ availability: "ready", locale: "fr-FR" });
});

test("a language that works only online is not ready", async () => {
  nativeModule.getSupportedLocales.mockResolvedValue({
    locales: ["fr-FR"],
    installedLocales: ["en-US"],
  });
  expect((await recognizer.getDictationStatus()).availability).toBe(
    isAndroid ? "languageDownloadable" : "systemDictationDisabled",
  );
});

test("another installed language is never substituted", async () => {
  nativeModule.getSupportedLocales.mockResolvedValue({
    locales: ["en-US"],
    installedLocales: ["en-US"],
  });
  expect((await recognizer.getDictationStatus()).availability).toBe("languageUnsupported");
});

test("only Android has a minimum version, API level 33", async () => {
  setPlatformVersion(isAndroid ? 32 : "16.4");
  nativeModule.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales: ["fr-FR"] });
  expect((await recognizer.getDictationStatus()).availability).toBe(
    isAndroid ? "deviceUnsupported" : "ready",
  );
});

test("a refusal that cannot be asked again is blocked", async () => {
  nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  } as never);
  expect(await recognizer.requestMicrophonePermission()).toBe("blocked");
});

test("requires on-device recognition", () => {
  startSession();
  expect(nativeModule.start).toHaveBeenLastCalledWith(
    expect.objectContaining({ lang: "fr-FR", requiresOnDeviceRecognition: true }),
  );
});

test("partial results replace each other and final results accumulate", () => {
  const { onTranscript } = startSession();
  emitResult("Cal", false);
  emitResult("Calcaire gris.", true);
  emitResult(" Bancs", false);
  expect(onTranscript.mock.calls.flat()).toEqual(["Cal", "Calcaire gris.", "Calcaire gris. Bancs"]);
});

test.each([
  ["interrupted", "interrupted"],
  ["no-speech", "completed"],
  ["not-allowed", "denied"],
  ["service-not-allowed", "unavailable"],
  ["network", "failed"],
])("the %s error ends the session as %s", (error, reason) => {
  const { onEnd } = startSession();
  emitError(error);
  expect(onEnd.mock.calls).toEqual([[reason]]);
});

test("an error caused by stop() is a normal end", () => {
  const { session, onEnd } = startSession();
  session.stop();
  emitError("client");
  expect(onEnd).toHaveBeenCalledWith("completed");
});

test("abort() removes every listener", () => {
  startSession().session.abort();
  expect(mockListeners.size).toBe(0);
});
