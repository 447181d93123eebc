import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import type { ImportSource } from '@/domain/import/source';
import { createTask, type Task, type TaskProgress } from '@/domain/import/task';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { type ImportFile, readImportFile } from '@/services/import/importFile';

type PreviewLoader<Choices, Preview> = (source: ImportSource, choices: Choices, task: Task) => Promise<Preview>;

export interface ImportSession<Choices, Preview> {
  file: ImportFile | undefined;
  choices: Partial<Choices>;
  preview: Preview | undefined;
  error: unknown;
  /** Set while the screen shows progress in place of the preview. */
  progress: TaskProgress | undefined;
  /** True while `preview` is being recomputed or written. */
  isBusy: boolean;
  pickFile(): void;
  updateChoices(changes: Partial<Choices>): void;
  cancelTask(): void;
  /** Runs `write` with progress and cancellation. A failure is shown as a message, and the preview stays. */
  runWrite(write: (task: Task) => Promise<void>): void;
}

/** Holds the chosen file and the user's answers, and recomputes the preview when they or `loadPreview` change. */
export function useImportSession<Choices, Preview>(
  loadPreview: PreviewLoader<Partial<Choices>, Preview>
): ImportSession<Choices, Preview> {
  const { documentPicker, fileStorage } = useAdapters();
  const [input, setInput] = useState<{ file?: ImportFile; choices: Partial<Choices> }>({ choices: {} });
  const [outcome, setOutcome] = useState<{ preview?: Preview; error?: unknown }>({});
  const [progress, setProgress] = useState<TaskProgress>();
  const [isChecking, setIsChecking] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);

  function restartTask() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    return { signal, task: createTask({ signal, onProgress: setProgress }) };
  }

  function resetSession(error?: unknown): void {
    setInput({ choices: {} });
    setOutcome({ error });
    setProgress(undefined);
    setIsChecking(false);
  }

  useEffect(() => () => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (!input.file) return;
    const { signal, task } = restartTask();
    function finishCheck(result: typeof outcome): void {
      if (signal.aborted) return;
      setOutcome(result);
      setProgress(undefined);
      setIsChecking(false);
    }
    setIsChecking(true);
    loadPreview(input.file.source, input.choices, task).then(
      (preview) => finishCheck({ preview }),
      (error) => finishCheck({ error })
    );
  }, [input, loadPreview]);

  const [pickFile] = useAsyncAction(async () => {
    const [document] = await documentPicker.pickDocuments();
    if (!document) return;
    const { signal } = restartTask();
    resetSession();
    setProgress({ phase: 'reading', fraction: 0 });
    try {
      const file = await readImportFile(fileStorage, document);
      if (!signal.aborted) setInput({ file, choices: {} });
    } catch (error) {
      if (!signal.aborted) resetSession(error);
    }
  });

  const [runWrite, isWriting] = useAsyncAction(async (write: (task: Task) => Promise<void>) => {
    setProgress({ phase: 'writing', fraction: 0 });
    try {
      await write(restartTask().task);
    } finally {
      setProgress(undefined);
    }
  });

  return {
    file: input.file,
    choices: input.choices,
    preview: outcome.preview,
    error: outcome.error,
    progress,
    isBusy: isChecking || isWriting,
    pickFile,
    runWrite,
    updateChoices: (changes) => setInput(({ file, choices }) => ({ file, choices: { ...choices, ...changes } })),
    cancelTask() {
      controllerRef.current?.abort();
      if (!isWriting) resetSession();
    },
  };
}
