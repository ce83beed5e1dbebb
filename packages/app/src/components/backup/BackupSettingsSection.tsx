import { formatTimeAgo } from "@pendage/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { listProjects } from "../../db/projectRepository";
import { useQuery } from "../../hooks/useQuery";
import { useServices } from "../../providers/ServicesContext";
import { backUpNotebook } from "../../services/backup/backUpNotebook";
import { recordBackup, useBackupStatus } from "../../stores/backupStatusStore";
import { useSettings } from "../../stores/settingsStore";
import { FileExportSheets } from "../export/FileExportSheets";
import { useFileExport } from "../export/useFileExport";
import { ListCard, ListRow, Section } from "../ui";

function formatBackupStatus(lastBackupAt: string | null, lastEditedAt = ""): string {
  if (lastBackupAt === null) return "Never backed up";
  const status = `Last backup ${formatTimeAgo(new Date(lastBackupAt), new Date())}`;
  return lastEditedAt > lastBackupAt ? `${status} · edited since` : status;
}

export function BackupSettingsSection(): ReactElement {
  const services = useServices();
  const settings = useSettings();
  const lastBackupAt = useBackupStatus((state) => state.lastBackupAt);
  const [lastEditedProject] = useQuery(listProjects);
  const fileExport = useFileExport();

  return (
    <Section title="Backup">
      <ListCard>
        <ListRow
          icon="archive-outline"
          title="Back up notebook"
          subtitle={formatBackupStatus(lastBackupAt, lastEditedProject?.lastEditedAt)}
          onPress={() =>
            void fileExport.start((options) => backUpNotebook(services, settings, options))
          }
        />
        <ListRow
          icon="folder-open-outline"
          title="Restore from ZIP"
          subtitle="From this phone or another one"
          onPress={() => router.push("/restore")}
        />
      </ListCard>
      <FileExportSheets fileExport={fileExport} noun="Backup" onConfirmSaved={recordBackup} />
    </Section>
  );
}
