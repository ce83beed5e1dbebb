import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useServices } from "../../providers/ServicesContext";
import { pickArchive, type PickedArchive } from "../../services/backup/pickArchive";
import type { RestoreSummary } from "../../services/backup/restoreArchive";
import { ProgressDialog } from "../export/ProgressDialog";
import { useTask } from "../export/useTask";
import { Button, EmptyState, Screen } from "../ui";
import { RestoreChoiceScreen } from "./RestoreChoiceScreen";
import { describeRestoreSummary } from "./restoreText";

const TITLE = "Restore from ZIP";

export function RestoreScreen(): ReactElement {
  const services = useServices();
  const task = useTask("The file could not be read. Copy it to this phone and choose it again.");
  const [pickedArchive, setPickedArchive] = useState<PickedArchive | null>(null);
  const [summary, setSummary] = useState<RestoreSummary | null>(null);

  useEffect(() => () => void pickedArchive?.release().catch(console.warn), [pickedArchive]);

  async function chooseArchive(): Promise<void> {
    setPickedArchive(await task.run((options) => pickArchive(services, options)));
  }

  if (summary) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          illustration="strata"
          title={summary.hasChanges ? "Backup restored" : "Nothing to add"}
          message={describeRestoreSummary(summary)}
        >
          <Button label="Go to projects" onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </Screen>
    );
  }

  if (pickedArchive) {
    return (
      <RestoreChoiceScreen
        archive={pickedArchive.archive}
        impact={pickedArchive.impact}
        onRestored={(newSummary) => {
          setSummary(newSummary);
          setPickedArchive(null);
        }}
      />
    );
  }

  return (
    <Screen title={TITLE}>
      <EmptyState
        illustration={task.error ? "fault" : "map"}
        title={task.error ? "Cannot restore this file" : "Bring a backup back"}
        message={
          task.error
            ? `${task.error}\n\nNothing was changed.`
            : "Choose a ZIP made by Pendage, or all of its numbered parts. You will see what it holds before anything changes."
        }
      >
        <Button
          label={task.error ? "Choose another file" : "Choose ZIP"}
          icon="folder-open-outline"
          onPress={() => void chooseArchive()}
        />
      </EmptyState>
      <ProgressDialog title="Checking the backup" task={task} />
    </Screen>
  );
}
