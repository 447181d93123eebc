import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/MenuButton';
import { RoundFormSheet } from '@/components/RoundFormSheet';
import { useFeedback } from '@/context/FeedbackContext';
import { getNextWeeklyDate, type RoundInput, type RoundWithStops } from '@/domain/round';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useToday } from '@/hooks/useToday';
import { useDeleteRoundMutation, useDuplicateRoundMutation, useUpdateRoundMutation } from '@/store/roundApi';
import { RescheduleSheet } from './RescheduleSheet';

export function RoundMenu({ round }: { round: RoundWithStops }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const today = useToday();
  const { requestConfirmation } = useFeedback();
  const [updateRound] = useUpdateRoundMutation();
  const [duplicateRound] = useDuplicateRoundMutation();
  const [deleteRound] = useDeleteRoundMutation();
  const [openSheet, setOpenSheet] = useState<'edit' | 'reschedule' | 'duplicate' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id: roundId, name, date } = round;

  async function openDuplicate(input: RoundInput) {
    const copyId = await duplicateRound({ roundId, ...input }).unwrap();
    navigation.dispatch(StackActions.replace('RoundDetail', { roundId: copyId }));
  }

  const [confirmAndDelete] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('rounds.delete.title', { name }),
      message: t('rounds.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRound(roundId).unwrap();
    closeScreen();
  });

  return (
    <>
      <MenuButton
        title={name}
        options={[
          { icon: 'pencil-outline', label: t('rounds.edit'), onPress: () => setOpenSheet('edit') },
          { icon: 'clock-outline', label: t('rounds.reschedule.action'), onPress: () => setOpenSheet('reschedule') },
          { icon: 'content-copy', label: t('rounds.duplicate.action'), onPress: () => setOpenSheet('duplicate') },
          {
            icon: 'trash-can-outline',
            label: t('rounds.delete.action'),
            isDestructive: true,
            onPress: confirmAndDelete,
          },
        ]}
      />
      {openSheet === 'edit' && (
        <RoundFormSheet
          title={t('rounds.edit')}
          submitLabel={t('common.save')}
          defaultValues={{ name, date }}
          onSubmit={(input) => updateRound({ roundId, ...input }).unwrap()}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'reschedule' && <RescheduleSheet round={round} onDismiss={closeSheet} />}
      {openSheet === 'duplicate' && (
        <RoundFormSheet
          title={t('rounds.duplicate.title')}
          submitLabel={t('rounds.duplicate.confirm')}
          defaultValues={{ name, date: getNextWeeklyDate(date, today) }}
          onSubmit={openDuplicate}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
