import { useEffect, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import type { MediaImportPlan, MediaImportResult } from '@/domain/mediaImport';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCancellableTask } from '@/hooks/useCancellableTask';
import {
  useDiscardMediaImportMutation,
  usePlanMediaImportMutation,
  useRunMediaImportMutation,
} from '@/store/mediaImportApi';

/** The steps of a bulk import: pick files, review `plan`, import, and read `result`. */
export function useMediaImport(supplierId: string) {
  const { documentPicker } = useAdapters();
  const [planMediaImport] = usePlanMediaImportMutation();
  const [runMediaImport] = useRunMediaImportMutation();
  const [discardMediaImport] = useDiscardMediaImportMutation();
  const task = useCancellableTask();
  const [plan, setPlan] = useState<MediaImportPlan | null>(null);
  const [result, setResult] = useState<MediaImportResult | null>(null);

  useEffect(() => {
    return () => {
      if (plan) discardMediaImport(plan.temporaryPaths);
    };
  }, [plan, discardMediaImport]);

  const [chooseFiles, isChoosing] = useAsyncAction(async () => {
    const documents = await documentPicker.pickDocuments({ allowsMultiple: true });
    if (documents.length === 0) return;
    await task.runTask(async (options) => {
      const newPlan = await planMediaImport({ supplierId, documents, ...options }).unwrap();
      if (newPlan) setPlan(newPlan);
    });
  });

  const [importFiles] = useAsyncAction((confirmedPlan: MediaImportPlan) =>
    task.runTask(async (options) => setResult(await runMediaImport({ plan: confirmedPlan, ...options }).unwrap()))
  );

  return { task, plan, result, isChoosing, chooseFiles, importFiles };
}
