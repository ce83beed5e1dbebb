import { joinPhrases } from "@pendage/shared";
import { useCallback, useEffect, useRef, useState } from "react";
import { useIsAppActive } from "../../hooks/useIsAppActive";
import { useServices } from "../../providers/ServicesContext";
import type { TranscriptionEndReason, TranscriptionSession } from "../../services/SpeechRecognizer";
import type { UnavailableReason } from "./dictationMessages";

export type DictationState =
  | { phase: "starting" | "listening" | "stopping" }
  | { phase: "ended"; reason: TranscriptionEndReason }
  | { phase: "denied"; canAskAgain: boolean }
  | { phase: "unavailable"; reason: UnavailableReason; locale: string };

interface Dictation {
  state: DictationState;
  /** Everything heard since mounting, across pauses and interruptions. */
  transcript: string;
  /** Starts a session whose text follows `earlierText`. */
  startDictation(earlierText: string): Promise<void>;
  stopDictation(): void;
}

/** Listens from mounting until unmounting. It never starts unless recognition is on-device. */
export function useDictation(): Dictation {
  const { localModel } = useServices();
  const isAppActive = useIsAppActive();
  const [state, setState] = useState<DictationState>({ phase: "starting" });
  const [transcript, setTranscript] = useState("");
  const session = useRef<TranscriptionSession>(null);
  /** Incremented by each start and by unmounting, which cancels a start that is still waiting. */
  const attemptCount = useRef(0);

  const startDictation = useCallback(
    async (earlierText: string) => {
      const attemptNumber = ++attemptCount.current;
      const isCancelled = (): boolean => attemptNumber !== attemptCount.current;
      try {
        const { availability, locale } = await localModel.getDictationStatus();
        if (isCancelled()) return;
        if (availability !== "ready")
          return setState({ phase: "unavailable", reason: availability, locale });

        const permission = await localModel.requestMicrophonePermission();
        if (isCancelled()) return;
        if (permission !== "granted")
          return setState({ phase: "denied", canAskAgain: permission !== "blocked" });

        setState({ phase: "listening" });
        session.current = localModel.transcribe(locale, {
          onTranscript: (text) => setTranscript(joinPhrases(earlierText, text)),
          onEnd(reason) {
            session.current = null;
            setState({ phase: "ended", reason });
          },
        });
      } catch (error) {
        console.warn("Dictation did not start", error);
        setState({ phase: "ended", reason: "failed" });
      }
    },
    [localModel],
  );

  const abort = useCallback(() => {
    attemptCount.current += 1;
    session.current?.abort();
    session.current = null;
  }, []);

  useEffect(() => {
    void startDictation("");
    return abort;
  }, [startDictation, abort]);

  useEffect(() => {
    if (isAppActive || !session.current) return;
    abort();
    setState({ phase: "ended", reason: "interrupted" });
  }, [isAppActive, abort]);

  function stopDictation(): void {
    setState({ phase: "stopping" });
    session.current?.stop();
  }

  return { state, transcript, startDictation, stopDictation };
}
