import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { RoundTimingFields } from '@/components/RoundTimingFields';
import type { RoundWithStops } from '@/domain/round';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRescheduleRoundMutation } from '@/store/roundApi';

export function RescheduleSheet({ round, onDismiss }: { round: RoundWithStops; onDismiss(): void }) {
  const { t } = useTranslation();
  const [rescheduleRound] = useRescheduleRoundMutation();
  const [timing, setTiming] = useState({
    startTime: round.stops.at(0)?.plannedTime ?? round.startTime,
    intervalMinutes: round.intervalMinutes,
  });
  const [saveTiming, isSaving] = useAsyncAction(async () => {
    await rescheduleRound({ roundId: round.id, ...timing }).unwrap();
    onDismiss();
  });
  return (
    <BottomSheetModal
      title={t('rounds.reschedule.action')}
      onDismiss={onDismiss}
      footer={<ActionButton label={t('common.save')} isBusy={isSaving} onPress={saveTiming} />}
    >
      <AppText color="secondaryText">{t('rounds.reschedule.message')}</AppText>
      <RoundTimingFields timing={timing} stopCount={round.stops.length} onChange={setTiming} />
    </BottomSheetModal>
  );
}
