import { AppError } from '../errors';

export interface TaskProgress {
  phase: 'reading' | 'checking' | 'locating' | 'writing';
  /** From 0 to 1, within the phase. */
  fraction: number;
}

/** Long-running work on the JavaScript thread that reports its progress and can be cancelled. */
export interface Task {
  /** Call between batches. Yields to the event loop once per time slice, and throws after cancellation. */
  reportProgress(phase: TaskProgress['phase'], fraction: number): Promise<void>;
}

interface TaskOptions {
  signal?: AbortSignal;
  onProgress?(progress: TaskProgress): void;
}

const TIME_SLICE_MS = 50;

export const BATCH_SIZE = 1000;

export function createTask({ signal, onProgress }: TaskOptions = {}): Task {
  let sliceStartMs = Date.now();
  return {
    async reportProgress(phase, fraction) {
      if (!signal?.aborted && Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        onProgress?.({ phase, fraction });
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
      }
      if (signal?.aborted) throw new AppError('importCancelled', `Aborted in phase=${phase} at fraction=${fraction}`);
    },
  };
}

export async function forEachBatch<Item>(
  items: Item[],
  task: Task,
  phase: TaskProgress['phase'],
  processBatch: (batch: Item[]) => void | Promise<void>,
  batchSize = BATCH_SIZE
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await processBatch(items.slice(startIndex, startIndex + batchSize));
    await task.reportProgress(phase, Math.min(1, (startIndex + batchSize) / items.length));
  }
}
