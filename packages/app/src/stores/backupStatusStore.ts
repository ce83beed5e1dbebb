import { timestampSchema } from "@pendage/shared";
import { z } from "zod";
import { createPersistedStore } from "./createPersistedStore";

const backupStatusSchema = z.object({
  /** When every part of a whole-notebook backup was last handed to the share sheet. */
  lastBackupAt: timestampSchema.nullable().catch(null),
});

export const useBackupStatus = createPersistedStore("backupStatus", backupStatusSchema);

export function recordBackup(): void {
  useBackupStatus.setState({ lastBackupAt: new Date().toISOString() });
}
