import { useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";
import { Button, EmptyState, Notice, Screen } from "../ui";
import { CredentialsSheet } from "./CredentialsSheet";
import { SavedProvider } from "./SavedProvider";
import { useAssistantProfile } from "./useAssistantProfile";

export function AssistantSettingsScreen(): ReactElement {
  const { status, profile, reloadProfile } = useAssistantProfile();
  const [isEditing, setIsEditing] = useState(false);

  async function finishEditing(): Promise<void> {
    await reloadProfile();
    setIsEditing(false);
  }

  return (
    <Screen title="Cloud assistant" subtitle="Optional, with your own key">
      {status === "loading" && <ActivityIndicator accessibilityLabel="Loading" />}
      {status === "unreadable" && (
        <Notice
          tone="error"
          message="The phone’s secure storage could not be read. Enter the key again."
        />
      )}
      {status !== "loading" && !profile && (
        <EmptyState
          illustration="strata"
          title="A second opinion on a station"
          message="With a key from a provider of your choice, the assistant can enrich a description or sketch its paleogeography and history. You see every field before it is sent."
        >
          <Button icon="key-outline" label="Enter a key" onPress={() => setIsEditing(true)} />
        </EmptyState>
      )}
      {profile && (
        <SavedProvider
          profile={profile}
          onEdit={() => setIsEditing(true)}
          onDeleted={() => void reloadProfile()}
        />
      )}
      {isEditing && (
        <CredentialsSheet
          profile={profile}
          onSaved={() => void finishEditing()}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
