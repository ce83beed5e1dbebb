import type { ReactElement } from "react";
import { useUnsavedTextStore } from "../../stores/unsavedTextStore";
import { useWriteStatusStore } from "../../stores/writeStatusStore";
import { Badge } from "../ui";

export function SaveStatusBadge({ stationId }: { stationId: string }): ReactElement {
  const hasUnsavedText = useUnsavedTextStore((state) => state[stationId] !== undefined);
  const hasLastWriteFailed = useWriteStatusStore((state) => state.hasLastWriteFailed);
  return hasUnsavedText || hasLastWriteFailed ? (
    <Badge tone="error" icon="alert-circle-outline" label="Not saved" />
  ) : (
    <Badge tone="success" icon="checkmark" label="Saved" />
  );
}
