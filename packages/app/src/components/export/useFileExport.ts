import { useState } from "react";
import { useServices } from "../../providers/ServicesContext";
import type { ExportFile, ExportResult } from "../../services/export/exportFiles";
import type { TaskOptions } from "../../services/export/progressTracker";
import { useTask, type Task } from "./useTask";

export interface FileExport {
  task: Task;
  result: ExportResult | null;
  sharedPaths: readonly string[];
  hasShareFailed: boolean;
  start(writeFiles: (options: TaskOptions) => Promise<ExportResult>): Promise<void>;
  shareFile(file: ExportFile): Promise<void>;
  dismissResult(): void;
}

/** Writes files and hands them to the share sheet. */
export function useFileExport(): FileExport {
  const { sharing } = useServices();
  const task = useTask("The file could not be written. Try again.");
  const [result, setResult] = useState<ExportResult | null>(null);
  const [sharedPaths, setSharedPaths] = useState<readonly string[]>([]);
  const [hasShareFailed, setHasShareFailed] = useState(false);

  async function shareFile(file: ExportFile): Promise<void> {
    setHasShareFailed(false);
    try {
      await sharing.shareFile(file.path, file.mimeType);
    } catch (error) {
      console.warn(`Sharing ${file.path} failed`, error);
      setHasShareFailed(true);
      return;
    }
    setSharedPaths((paths) => [...paths, file.path]);
  }

  return {
    task,
    result,
    sharedPaths,
    hasShareFailed,
    async start(writeFiles) {
      const newResult = await task.run(writeFiles);
      if (!newResult) return;
      setResult(newResult);
      setSharedPaths([]);
      setHasShareFailed(false);
      // The share sheet would cover a warning, and it takes one file at a time.
      const { files, warnings } = newResult;
      if (files[0] && files.length === 1 && warnings.length === 0) {
        await shareFile(files[0]);
      }
    },
    shareFile,
    dismissResult: () => setResult(null),
  };
}
