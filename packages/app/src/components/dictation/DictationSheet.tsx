import { useState, type ReactElement } from "react";
import { useServices } from "../../providers/ServicesContext";
import { Button, ConfirmSheet, EmptyState, LAYOUT, Notice, Sheet } from "../ui";
import { UNAVAILABLE_MESSAGES } from "./dictationMessages";
import { DownloadLanguageButton } from "./DownloadLanguageButton";
import { TranscriptCard } from "./TranscriptCard";
import { useDictation, type DictationState } from "./useDictation";

const DENIED_MESSAGE =
  "Pendage needs the microphone to take dictation. Your voice stays on the phone.";

const END_MESSAGES = {
  completed: null,
  interrupted: "Dictation was interrupted, by a call or another app. What you said is kept.",
  denied: DENIED_MESSAGE,
  unavailable:
    "Offline dictation is turned off or not installed. Enable dictation in the phone’s keyboard settings.",
  failed: "The phone’s speech service stopped. Resume to try again.",
};

function getWarning(state: DictationState): string | null {
  if (state.phase === "ended") return END_MESSAGES[state.reason];
  if (state.phase === "unavailable") return UNAVAILABLE_MESSAGES[state.reason].message;
  return state.phase === "denied" ? DENIED_MESSAGE : null;
}

interface DictationSheetProps {
  onInsert: (text: string) => void;
  /** Also called after `onInsert`. */
  onClose: () => void;
}

export function DictationSheet({ onInsert, onClose }: DictationSheetProps): ReactElement {
  const { system } = useServices();
  const { state, transcript, startDictation, stopDictation } = useDictation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isListening = state.phase === "listening";
  const resumeDictation = (): void => void startDictation(transcript);

  function requestClose(): void {
    if (!transcript) return onClose();
    if (isListening) stopDictation();
    setIsConfirmingDiscard(true);
  }

  function insertTranscript(): void {
    onInsert(transcript);
    onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard dictation?"
        message="What you said has not been added to the notes."
        confirmLabel="Discard"
        cancelLabel="Keep"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  if (state.phase === "unavailable" && !transcript) {
    return (
      <Sheet title="Dictate" onClose={onClose}>
        <EmptyState illustration="fault" {...UNAVAILABLE_MESSAGES[state.reason]}>
          {state.reason === "languageDownloadable" ? (
            <DownloadLanguageButton locale={state.locale} onRequested={resumeDictation} />
          ) : (
            <Button variant="secondary" label="Type instead" onPress={onClose} />
          )}
        </EmptyState>
      </Sheet>
    );
  }
  if (state.phase === "denied" && !transcript) {
    return (
      <Sheet title="Dictate" onClose={onClose}>
        <EmptyState illustration="fault" title="The microphone is off" message={DENIED_MESSAGE}>
          {!state.canAskAgain && (
            <Button label="Open Settings" onPress={() => void system.openSettings()} />
          )}
          <Button
            variant={state.canAskAgain ? "primary" : "link"}
            label="Try again"
            onPress={resumeDictation}
          />
        </EmptyState>
      </Sheet>
    );
  }

  const warning = getWarning(state);
  return (
    <Sheet
      title="Dictate"
      subtitle="Your voice stays on this phone"
      onClose={requestClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon={isListening ? "pause" : "mic-outline"}
            label={isListening ? "Pause" : "Resume"}
            isDisabled={state.phase === "starting" || state.phase === "stopping"}
            onPress={isListening ? stopDictation : resumeDictation}
            style={LAYOUT.fill}
          />
          <Button
            label="Insert"
            isDisabled={!transcript}
            onPress={insertTranscript}
            style={LAYOUT.fill}
          />
        </>
      }
    >
      <TranscriptCard phase={state.phase} transcript={transcript} />
      {warning && <Notice tone="warning" message={warning} />}
    </Sheet>
  );
}
