import type { ReactElement } from "react";
import { useStore } from "zustand";
import {
  FAKE_ASSISTANT_CREDENTIALS,
  type FakeAssistantBehavior,
} from "../../fakeAssistant/fakeProvider";
import { speechRecognizer } from "../services/localModel";
import { useAssistantSimulation } from "./assistantSimulation";
import { ControlGroup, PERMISSION_LABELS, Select, Toggle } from "./controls";

const AVAILABILITY_LABELS = {
  ready: "Ready",
  languageDownloadable: "Language not installed (Android)",
  systemDictationDisabled: "Dictation turned off (iOS)",
  languageUnsupported: "Language not supported",
  deviceUnsupported: "Phone too old",
};

const BEHAVIOR_LABELS = {
  reply: "200 with text",
  401: "401",
  403: "403",
  429: "429",
  500: "500",
  unreadable: "200 with a login page",
  redirect: "307 redirect",
  timeout: "No answer",
};

export function RecognitionControls(): ReactElement {
  const { availability, permission, endReason } = useStore(speechRecognizer.store);
  const setSpeech = speechRecognizer.store.setState;
  const { behavior } = useAssistantSimulation();
  const { endpoint, model, key } = FAKE_ASSISTANT_CREDENTIALS;
  return (
    <>
      <ControlGroup title="Dictation">
        <Select
          label="Offline dictation"
          options={AVAILABILITY_LABELS}
          value={availability}
          onChange={(value) => setSpeech({ availability: value })}
        />
        <Select
          label="Microphone permission"
          options={PERMISSION_LABELS}
          value={permission}
          onChange={(value) => setSpeech({ permission: value })}
        />
        <Toggle
          label="A call interrupts"
          value={endReason !== null}
          onChange={(value) => setSpeech({ endReason: value ? "interrupted" : null })}
        />
      </ControlGroup>
      <ControlGroup title="Cloud assistant">
        <Select<FakeAssistantBehavior>
          label="Provider's answer"
          options={BEHAVIOR_LABELS}
          value={behavior}
          onChange={(value) => useAssistantSimulation.setState({ behavior: value })}
        />
        <p style={{ overflowWrap: "anywhere" }}>
          In Settings, enter the endpoint <code>{endpoint}</code>, the model <code>{model}</code>{" "}
          and the key <code>{key}</code>.
        </p>
      </ControlGroup>
    </>
  );
}
