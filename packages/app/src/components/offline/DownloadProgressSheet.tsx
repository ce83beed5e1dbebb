import type { AreaGroup } from "@pendage/map";
import { type ReactElement, useState } from "react";
import { useLayerCatalog } from "../../stores/mapPreferences";
import { Button, LAYOUT, Sheet, Text } from "../ui";
import { formatAreaSummary } from "./AreaCard";
import { describeAreaStatus } from "./areaStatus";
import { AreaStatusView } from "./AreaStatusView";
import { DeleteAreaSheet } from "./DeleteAreaSheet";
import { useAreaActions } from "./useAreaActions";

interface DownloadProgressSheetProps {
  group: AreaGroup;
  onClose: () => void;
}

export function DownloadProgressSheet({
  group,
  onClose,
}: DownloadProgressSheetProps): ReactElement {
  const status = describeAreaStatus(group, useLayerCatalog());
  const { runStatusAction } = useAreaActions();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isDone = group.status === "done";

  if (isConfirmingCancel) {
    return <DeleteAreaSheet group={group} onClose={() => setIsConfirmingCancel(false)} />;
  }
  return (
    <Sheet
      title={group.name}
      subtitle={formatAreaSummary(group)}
      backdrop="none"
      onClose={onClose}
      footer={
        isDone ? (
          <Button label="Done" onPress={onClose} style={LAYOUT.fill} />
        ) : (
          <>
            <Button
              variant="secondary"
              label="Cancel"
              onPress={() => setIsConfirmingCancel(true)}
              style={LAYOUT.fill}
            />
            <Button
              label={status.action ?? "Hide"}
              onPress={status.action ? () => runStatusAction(group, status.action) : onClose}
              style={LAYOUT.fill}
            />
          </>
        )
      }
    >
      <AreaStatusView group={group} status={status} />
      {isDone && <Text color="onSurfaceVariant">Every tile is on this phone and checked.</Text>}
      {status.action === "Pause" && (
        <Text color="onSurfaceVariant">
          It continues on other screens. Keep Pendage open until it ends.
        </Text>
      )}
    </Sheet>
  );
}
