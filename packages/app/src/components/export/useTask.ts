import { useEffect, useRef, useState } from "react";
import { useServices } from "../../providers/ServicesContext";
import { TaskCancelledError, type TaskOptions } from "../../services/export/progressTracker";
import { RefusalError } from "../../services/export/RefusalError";
import { isStorageFullError } from "../../services/writeNotebook";

export interface Task {
  /** The completed fraction, or null when nothing is running. */
  progress: number | null;
  /** Why the last run failed, as a sentence for the user. */
  error: string | null;
  /** Resolves to null when `operation` fails or is cancelled, or when one is already running. */
  run<Value>(operation: (options: TaskOptions) => Promise<Value>): Promise<Value | null>;
  cancel(): void;
  clearError(): void;
}

function describeTaskError(error: unknown, fallbackMessage: string): string {
  if (error instanceof RefusalError) return error.message;
  console.warn("Export or restore task failed", error);
  return isStorageFullError(error)
    ? "The phone’s storage is full. Free some space and try again."
    : fallbackMessage;
}

/** Runs one cancellable operation at a time with the screen kept on. Unmounting cancels it. */
export function useTask(fallbackMessage: string): Task {
  const { keepAwake } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    error,
    async run(operation) {
      if (controllerRef.current) return null;
      const controller = new AbortController();
      controllerRef.current = controller;
      const releaseKeepAwake = keepAwake.acquire();
      setError(null);
      setProgress(0);
      try {
        return await operation({ signal: controller.signal, onProgress: setProgress });
      } catch (cause) {
        if (!(cause instanceof TaskCancelledError)) {
          setError(describeTaskError(cause, fallbackMessage));
        }
        return null;
      } finally {
        controllerRef.current = null;
        releaseKeepAwake();
        setProgress(null);
      }
    },
    cancel: () => controllerRef.current?.abort(),
    clearError: () => setError(null),
  };
}
