import { createFailure, createSuccess, type Result } from "@pendage/shared";
import type { Database } from "../db/database";
import type { Notebook } from "../db/notebook";
import { showToast } from "../stores/toastStore";
import { useWriteStatusStore } from "../stores/writeStatusStore";

export function isStorageFullError(error: unknown): boolean {
  const details = error instanceof Error ? `${error.message} ${String(error.cause)}` : "";
  return /disk is full|ENOSPC|no space|enough space/i.test(details);
}

/** Returns the sentence that tells the user why a database or file write threw `error`. */
export function describeWriteError(error: unknown): string {
  return isStorageFullError(error)
    ? "Not saved: the phone’s storage is full. Free some space, then try again."
    : "Not saved: the notebook could not be written. Try again.";
}

/** Runs `operation` in a transaction. A failure is shown in a toast and returned, not thrown. */
export function writeNotebook<Data>(
  notebook: Notebook,
  operation: (database: Database) => Data,
): Result<Data> {
  try {
    const data = notebook.write(operation);
    useWriteStatusStore.setState({ hasLastWriteFailed: false });
    return createSuccess(data);
  } catch (error) {
    console.warn("Notebook write failed", error);
    useWriteStatusStore.setState({ hasLastWriteFailed: true });
    const message = describeWriteError(error);
    showToast(message);
    return createFailure(message);
  }
}
