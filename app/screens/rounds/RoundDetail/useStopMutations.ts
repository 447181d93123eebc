import { useFeedback } from '@/context/FeedbackContext';
import type { RoundStop, StopStatus } from '@/domain/round';
import { useSaveScheduleMutation, useSetStopStatusMutation } from '@/store/roundApi';

/** Each returned function shows its own error, and resolves with whether the change was stored. */
export function useStopMutations(roundId: string) {
  const { showError } = useFeedback();
  const [saveSchedule] = useSaveScheduleMutation();
  const [setStopStatus] = useSetStopStatusMutation();

  async function reportOutcome(mutation: Promise<{ error?: unknown }>): Promise<boolean> {
    const { error } = await mutation;
    if (error) showError(error);
    return !error;
  }

  return {
    saveStops: (stops: RoundStop[]) => reportOutcome(saveSchedule({ roundId, stops })),
    saveStatus: (stopId: string, status: StopStatus) => reportOutcome(setStopStatus({ stopId, status })),
  };
}
