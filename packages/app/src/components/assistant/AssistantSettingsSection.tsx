import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListCard, ListRow, Section } from "../ui";
import { useAssistantProfile } from "./useAssistantProfile";

export function AssistantSettingsSection(): ReactElement {
  const { profile } = useAssistantProfile();
  return (
    <Section title="Cloud assistant">
      <ListCard>
        <ListRow
          icon="key-outline"
          title="Cloud API key"
          subtitle={profile ? `Saved for ${profile.host}` : "Optional. No key saved."}
          onPress={() => router.push("/settings/assistant")}
        />
      </ListCard>
    </Section>
  );
}
