import { formatExportBaseName, type Settings } from "@pendage/shared";
import type { ExportResult } from "../export/exportFiles";
import type { TaskOptions } from "../export/progressTracker";
import { readRecords } from "../export/readRecords";
import type { Services } from "../Services";
import { writeArchive } from "./writeArchive";

/** Writes every project, the checklist and the display settings as one backup. */
export async function backUpNotebook(
  { notebook, fileStore, appVersion }: Pick<Services, "notebook" | "fileStore" | "appVersion">,
  settings: Settings,
  options: TaskOptions = {},
): Promise<ExportResult> {
  const createdAt = new Date();
  const request = {
    scope: "notebook",
    records: await readRecords(notebook.database, null, options.signal),
    settings,
    baseName: formatExportBaseName("Pendage backup", createdAt),
    backupId: notebook.database.generateId(),
    appVersion,
    createdAt,
  } as const;
  return writeArchive(fileStore, request, options);
}
