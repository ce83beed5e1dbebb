/** The longest time that a task holds the JavaScript thread between two checkpoints. */
const TIME_SLICE_MS = 40;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super("The task was cancelled");
  }
}

export interface ProgressTracker {
  /**
   * Adds `unitCount` completed units. At the end of a time slice it reports progress and yields to
   * the event loop. Rejects with `TaskCancelledError` once the signal is aborted.
   */
  advance(unitCount: number): Promise<void>;
}

export function createProgressTracker(
  totalUnitCount: number,
  { signal, onProgress }: TaskOptions,
): ProgressTracker {
  let completedUnitCount = 0;
  let sliceStartMs = Date.now();
  return {
    async advance(unitCount) {
      completedUnitCount += unitCount;
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        onProgress?.(Math.min(completedUnitCount / Math.max(totalUnitCount, 1), 1));
        // React Native runs setImmediate as a microtask; only a timer lets touches and frames in.
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
      }
      if (signal?.aborted) throw new TaskCancelledError();
    },
  };
}
