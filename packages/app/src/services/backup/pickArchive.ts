import { TaskCancelledError, type TaskOptions } from "../export/progressTracker";
import { readRecords } from "../export/readRecords";
import type { Services } from "../Services";
import { openArchive, type VerifiedArchive } from "./openArchive";
import { computeReplaceImpact, type ReplaceImpact } from "./replaceImpact";

export interface PickedArchive {
  archive: VerifiedArchive;
  impact: ReplaceImpact;
  /** Closes the archive and deletes the picker's copies of its files. */
  release(): Promise<void>;
}

/** Lets the user pick a backup, verifies it and compares it with the notebook. */
export async function pickArchive(
  {
    documentPicker,
    fileStore,
    notebook,
  }: Pick<Services, "documentPicker" | "fileStore" | "notebook">,
  options: TaskOptions,
): Promise<PickedArchive> {
  try {
    const documents = await documentPicker.pickDocuments();
    if (documents.length === 0) throw new TaskCancelledError();
    const localRecords = await readRecords(notebook.database, null, options.signal);
    const archive = await openArchive(fileStore, documents, options);
    return {
      archive,
      impact: computeReplaceImpact(localRecords, archive),
      release() {
        archive.close();
        return documentPicker.releaseDocuments();
      },
    };
  } catch (error) {
    await documentPicker.releaseDocuments();
    throw error;
  }
}
