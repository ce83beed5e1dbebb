import { ASSISTANT_KINDS, ASSISTANT_KIND_LABELS, type AssistantKind } from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { ListCard, ListRow, Notice, Section, type IconName } from "../ui";
import { useAssistantProfile } from "./useAssistantProfile";

const KIND_ICONS: Record<AssistantKind, IconName> = {
  description: "document-text-outline",
  paleogeography: "earth-outline",
  history: "hourglass-outline",
};

export function AssistantSection({ stationId }: { stationId: string }): ReactElement | null {
  const { status, profile } = useAssistantProfile();
  const isOnline = useIsOnline();
  if (status === "loading") return null;
  if (!profile) {
    return (
      <Section title="Cloud assistant">
        <Notice
          icon="key-outline"
          message="Optional. Off until you save your own API key."
          action={{ label: "Set up", onPress: () => router.push("/settings/assistant") }}
        />
      </Section>
    );
  }
  return (
    <Section title="Cloud assistant" note={profile.host}>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message="Needs connection" />
      )}
      <ListCard>
        {ASSISTANT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={ASSISTANT_KIND_LABELS[kind]}
            isDisabled={!isOnline}
            onPress={() => router.push(`/station/${stationId}/assistant?kind=${kind}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
