import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import type { IconName } from '@/components/Icon';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import type { RoundStop, StopStatus } from '@/domain/round';
import { changeStopTime, moveStop } from '@/domain/stopSchedule';
import { convertToTimeOfDay, parseTimeOfDay } from '@/domain/timeOfDay';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useRemoveStopMutation } from '@/store/roundApi';

interface StopMenuProps {
  stop: RoundStop;
  stops: RoundStop[];
  onChangeStatus(status: StopStatus): void;
  onSave(stops: RoundStop[]): void;
  onDismiss(): void;
}

export function StopMenu({ stop, stops, onChangeStatus, onSave, onDismiss }: StopMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DateTimeInput } = useAdapters();
  const { formatTime } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const [removeStop] = useRemoveStopMutation();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const { id: customerId, businessName: name } = stop.customer;
  const index = stops.indexOf(stop);
  const time = parseTimeOfDay(stop.plannedTime);

  const [confirmAndRemove] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('rounds.stop.removeTitle', { name }),
      message: t('rounds.stop.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeStop(stop.id).unwrap();
  });

  function renderAction(icon: IconName, label: string, runAction: () => void, color?: 'error') {
    function handlePress() {
      onDismiss();
      runAction();
    }
    return <GroupRow icon={icon} label={label} color={color} trailingIcon={null} onPress={handlePress} />;
  }

  if (isChoosingTime) {
    return (
      <DateTimeInput
        mode="time"
        title={t('rounds.stop.changeTime')}
        value={time}
        onDismiss={onDismiss}
        onConfirm={(newTime) => {
          onDismiss();
          onSave(changeStopTime(stops, index, convertToTimeOfDay(newTime)));
        }}
      />
    );
  }
  return (
    <BottomSheetModal title={name} onDismiss={onDismiss}>
      <RowGroup>
        {stop.status !== 'visited' &&
          renderAction('check', t('rounds.stop.markVisited'), () => onChangeStatus('visited'))}
        {stop.status !== 'skipped' &&
          renderAction('debug-step-over', t('rounds.stop.skip'), () => onChangeStatus('skipped'))}
        {stop.status !== 'planned' &&
          renderAction('undo', t('rounds.stop.markPlanned'), () => onChangeStatus('planned'))}
      </RowGroup>
      <RowGroup>
        <GroupRow
          icon="clock-outline"
          label={t('rounds.stop.changeTime')}
          value={formatTime(time)}
          onPress={() => setIsChoosingTime(true)}
        />
        {index > 0 &&
          renderAction('arrow-up', t('rounds.stop.moveUp'), () => onSave(moveStop(stops, index, index - 1)))}
        {index < stops.length - 1 &&
          renderAction('arrow-down', t('rounds.stop.moveDown'), () => onSave(moveStop(stops, index, index + 1)))}
      </RowGroup>
      <RowGroup>
        {renderAction('storefront-outline', t('rounds.stop.openCustomer'), () =>
          navigation.navigate('CustomerDetail', { customerId })
        )}
        {renderAction('trash-can-outline', t('rounds.stop.remove'), confirmAndRemove, 'error')}
      </RowGroup>
    </BottomSheetModal>
  );
}
