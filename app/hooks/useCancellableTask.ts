import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ProgressOptions } from '@/platform/storage';

interface CancellableTask {
  /** Null while no task runs. */
  percent: number | null;
  isCancelling: boolean;
  /** What the last task threw, unless it was cancelled. */
  error: unknown;
  runTask(task: (options: ProgressOptions) => Promise<unknown>): Promise<void>;
  cancelTask(): void;
}

/** Runs one cancellable task at a time. Going back cancels it, and the screen stays until it has ended. */
export function useCancellableTask(): CancellableTask {
  const controllerRef = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const [error, setError] = useState<unknown>();

  function cancelTask(): void {
    controllerRef.current?.abort();
    setIsCancelling(true);
  }

  async function runTask(task: (options: ProgressOptions) => Promise<unknown>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setPercent(0);
    setIsCancelling(false);
    setError(undefined);
    try {
      await task({ signal: controller.signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 100)) });
    } catch (taskError) {
      if (!controller.signal.aborted) setError(taskError);
    } finally {
      controllerRef.current = null;
      setPercent(null);
    }
  }

  usePreventRemove(percent !== null, cancelTask);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return { percent, isCancelling, error, runTask, cancelTask };
}
