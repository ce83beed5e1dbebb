import { useState, type ReactElement } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../providers/ServicesContext";
import type { AssistantProfile } from "../../services/Assistant";
import { showToast } from "../../stores/toastStore";
import { Button, ConfirmSheet, ListCard, ListRow, Notice, Section, Text } from "../ui";
import { describeAssistantError, type FailureMessage } from "./assistantMessages";
import { FailureCard } from "./FailureCard";

interface SavedProviderProps {
  profile: AssistantProfile;
  onEdit: () => void;
  onDeleted: () => void;
}

/** The saved endpoint, model and masked key, with Test and Delete. */
export function SavedProvider({ profile, onEdit, onDeleted }: SavedProviderProps): ReactElement {
  const { assistant } = useServices();
  const isOnline = useIsOnline();
  const [testResult, setTestResult] = useState<"running" | "passed" | FailureMessage | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function testKey(): void {
    setTestResult("running");
    assistant.testConnection().then(
      () => setTestResult("passed"),
      (error: unknown) => setTestResult(describeAssistantError(error)),
    );
  }

  function editProvider(): void {
    setTestResult(null);
    onEdit();
  }

  function deleteKey(): void {
    setIsConfirmingDelete(false);
    assistant
      .deleteCredentials()
      .then(onDeleted, () => showToast("The key could not be deleted. Try again."));
  }

  return (
    <>
      <Section
        title="Provider"
        action={{ label: "Edit", accessibilityLabel: "Edit provider", onPress: editProvider }}
      >
        <ListCard>
          <ListRow icon="globe-outline" title="Endpoint" subtitle={profile.endpoint} />
          <ListRow icon="cube-outline" title="Model" subtitle={profile.model} />
          <ListRow icon="key-outline" title="API key" subtitle={profile.maskedKey} />
        </ListCard>
        <Text variant="caption" color="onSurfaceVariant">
          The key is encrypted with AES-256, left out of every export and backup, and sent only to{" "}
          {profile.host}. A test sends nothing from your notebook.
        </Text>
      </Section>
      {testResult === "passed" && (
        <Notice tone="success" icon="checkmark-circle" message="The key works." />
      )}
      {testResult !== null && typeof testResult === "object" && (
        <FailureCard failure={testResult} />
      )}
      <Button
        label={isOnline ? "Test key" : "Needs connection"}
        isDisabled={!isOnline}
        isBusy={testResult === "running"}
        onPress={testKey}
      />
      <Button
        variant="destructiveLink"
        icon="trash-outline"
        label="Delete key"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete the key?"
          message="The assistant turns off until you enter a key again. Your notes stay as they are."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteKey}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
