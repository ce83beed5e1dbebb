import { router } from "expo-router";
import type { ReactElement } from "react";
import { useServices } from "../../providers/ServicesContext";
import { AssistantSettingsSection } from "../assistant/AssistantSettingsSection";
import { BackupSettingsSection } from "../backup/BackupSettingsSection";
import { ModelStatusSection } from "../recognition/ModelStatusSection";
import { ListCard, ListRow, Screen, Section } from "../ui";
import { DeclinationSection } from "./DeclinationSection";
import { DisplaySection } from "./DisplaySection";

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen title="Settings">
      <DeclinationSection />
      <DisplaySection />
      <Section title="Maps">
        <ListCard>
          <ListRow
            icon="layers-outline"
            title="Map layers"
            subtitle="Addresses and your own layers"
            onPress={() => router.navigate("/layers")}
          />
          <ListRow
            icon="cloud-done-outline"
            title="Offline areas"
            subtitle="Maps saved on this phone"
            onPress={() => router.navigate("/offline-areas")}
          />
        </ListCard>
      </Section>
      <BackupSettingsSection />
      <ModelStatusSection />
      <AssistantSettingsSection />
      <ListCard>
        <ListRow
          icon="information-circle-outline"
          title="About Pendage"
          subtitle={`Version ${appVersion} · privacy and credits`}
          onPress={() => router.navigate("/settings/about")}
        />
      </ListCard>
    </Screen>
  );
}
