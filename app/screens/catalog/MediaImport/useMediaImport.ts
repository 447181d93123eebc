import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import type { MediaImportPlan, MediaImportResult } from '@/domain/mediaImport';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { ProgressOptions } from '@/platform/storage';
import {
  useDiscardMediaImportMutation,
  usePlanMediaImportMutation,
  useRunMediaImportMutation,
} from '@/store/mediaImportApi';

export interface RunningTask {
  name: 'reading' | 'importing';
  percent: number;
}

/** The steps of a bulk import: pick files, review `plan`, import, and read `result`. */
export function useMediaImport(supplierId: string) {
  const { documentPicker } = useAdapters();
  const [planMediaImport] = usePlanMediaImportMutation();
  const [runMediaImport] = useRunMediaImportMutation();
  const [discardMediaImport] = useDiscardMediaImportMutation();
  const [task, setTask] = useState<RunningTask | null>(null);
  const [plan, setPlan] = useState<MediaImportPlan | null>(null);
  const [result, setResult] = useState<MediaImportResult | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const cancelTask = () => abortControllerRef.current?.abort();

  // Going back cancels the task instead of leaving it to run unseen.
  usePreventRemove(task !== null, cancelTask);
  useEffect(() => {
    return () => {
      if (plan) discardMediaImport(plan.temporaryPaths);
    };
  }, [plan, discardMediaImport]);

  async function runTask(name: RunningTask['name'], operation: (options: ProgressOptions) => Promise<void>) {
    abortControllerRef.current = new AbortController();
    setTask({ name, percent: 0 });
    try {
      await operation({
        signal: abortControllerRef.current.signal,
        onProgress(fraction) {
          const percent = Math.floor(fraction * 100);
          setTask((currentTask) => (currentTask?.percent === percent ? currentTask : { name, percent }));
        },
      });
    } finally {
      setTask(null);
    }
  }

  const [chooseFiles, isChoosing] = useAsyncAction(async () => {
    const documents = await documentPicker.pickDocuments({ allowsMultiple: true });
    if (documents.length === 0) return;
    await runTask('reading', async (options) => {
      const newPlan = await planMediaImport({ supplierId, documents, ...options }).unwrap();
      if (newPlan) setPlan(newPlan);
    });
  });

  const [importFiles] = useAsyncAction((confirmedPlan: MediaImportPlan) =>
    runTask('importing', async (options) =>
      setResult(await runMediaImport({ plan: confirmedPlan, ...options }).unwrap())
    )
  );

  return { task, plan, result, isChoosing, chooseFiles, importFiles, cancelTask };
}
