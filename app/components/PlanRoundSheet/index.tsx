import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { NoticeBanner } from '@/components/NoticeBanner';
import { RoundFormSheet } from '@/components/RoundFormSheet';
import { RoundTimingFields } from '@/components/RoundTimingFields';
import { addCalendarDays } from '@/domain/calendarDate';
import { MAX_STOP_COUNT, type RoundInput, type RoundTiming } from '@/domain/round';
import { useToday } from '@/hooks/useToday';
import { useCreateRoundMutation } from '@/store/roundApi';

const DEFAULT_TIMING: RoundTiming = { startTime: '09:00', intervalMinutes: 60 };

/** Creates a round that visits `customerIds`, which may be empty, and opens it. */
export function PlanRoundSheet({ customerIds, onDismiss }: { customerIds: string[]; onDismiss(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [createRound] = useCreateRoundMutation();
  const [timing, setTiming] = useState(DEFAULT_TIMING);

  async function createAndOpen(input: RoundInput) {
    const roundId = await createRound({ ...input, ...timing, customerIds }).unwrap();
    navigation.navigate('RoundDetail', { roundId });
  }

  if (customerIds.length > MAX_STOP_COUNT) {
    return (
      <BottomSheetModal title={t('rounds.new')} onDismiss={onDismiss}>
        <NoticeBanner message={t('errors.tooManyStops', { limit: MAX_STOP_COUNT })} />
      </BottomSheetModal>
    );
  }
  return (
    <RoundFormSheet
      title={t('rounds.new')}
      submitLabel={t('rounds.form.create')}
      defaultValues={{ name: t('rounds.form.defaultName'), date: addCalendarDays(today, 1) }}
      onSubmit={createAndOpen}
      onDismiss={onDismiss}
    >
      <RoundTimingFields timing={timing} stopCount={customerIds.length} onChange={setTiming} />
    </RoundFormSheet>
  );
}
