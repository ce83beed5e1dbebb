import { useState, type ReactElement } from "react";
import { useServices } from "../../providers/ServicesContext";
import type { VerifiedArchive } from "../../services/backup/openArchive";
import type { ReplaceImpact } from "../../services/backup/replaceImpact";
import {
  restoreArchive,
  type RestoreMode,
  type RestoreSummary,
} from "../../services/backup/restoreArchive";
import { updateSettings } from "../../stores/settingsStore";
import { ProgressDialog } from "../export/ProgressDialog";
import { TaskErrorSheet } from "../export/TaskErrorSheet";
import { useTask } from "../export/useTask";
import { Button, ConfirmSheet, LAYOUT, ListCard, ListRow, Screen, Section } from "../ui";
import { ArchiveContents, ArchiveSummary } from "./ArchiveContents";
import { describeReplaceImpact } from "./restoreText";

interface RestoreChoiceScreenProps {
  archive: VerifiedArchive;
  impact: ReplaceImpact;
  onRestored: (summary: RestoreSummary) => void;
}

/** Shows what a verified archive holds, and restores it with Merge or Replace. */
export function RestoreChoiceScreen(props: RestoreChoiceScreenProps): ReactElement {
  const { archive } = props;
  const services = useServices();
  const task = useTask("The backup could not be restored. Try again.");
  const [mode, setMode] = useState<RestoreMode>("merge");
  const [isConfirming, setIsConfirming] = useState(false);
  const replaceWarning = describeReplaceImpact(props.impact);
  const replacedNoun = archive.scope === "stations" ? "stations" : "projects";

  async function runRestore(): Promise<void> {
    setIsConfirming(false);
    const summary = await task.run((options) => restoreArchive(services, archive, mode, options));
    if (!summary) return;
    if (summary.settings) updateSettings(summary.settings);
    props.onRestored(summary);
  }

  function requestRestore(): void {
    if (mode === "replace" && replaceWarning) setIsConfirming(true);
    else void runRestore();
  }

  return (
    <Screen
      title="Restore from ZIP"
      footer={
        <Button
          label={mode === "merge" ? "Restore with Merge" : "Restore with Replace"}
          onPress={requestRestore}
          style={LAYOUT.fill}
        />
      }
    >
      <ArchiveSummary archive={archive} />
      <Section title="How to restore">
        <ListCard>
          <ListRow
            icon="git-merge-outline"
            title="Merge"
            subtitle="Adds what this phone lacks, and keeps the later of two edits."
            isSelected={mode === "merge"}
            onPress={() => setMode("merge")}
          />
          <ListRow
            icon="swap-horizontal-outline"
            title="Replace"
            subtitle={`Puts the backup’s ${replacedNoun} back as they were. Other ${replacedNoun} are kept.`}
            isSelected={mode === "replace"}
            onPress={() => setMode("replace")}
          />
        </ListCard>
      </Section>
      <ArchiveContents archive={archive} />
      <ProgressDialog title="Restoring" task={task} />
      <TaskErrorSheet title="Restore failed" task={task} />
      {isConfirming && replaceWarning && (
        <ConfirmSheet
          isDestructive
          title="Replace with the backup?"
          message={replaceWarning}
          confirmLabel="Replace"
          onConfirm={() => void runRestore()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
