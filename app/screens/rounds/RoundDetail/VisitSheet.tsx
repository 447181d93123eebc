import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { ActionRow } from '@/components/ActionFooter';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { NoticeBanner } from '@/components/NoticeBanner';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import type { RoundStop } from '@/domain/round';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePositionPin } from '@/hooks/usePositionPin';
import { useSaveCustomerPinMutation } from '@/store/customerApi';

/** Offers the device's position as the customer's exact pin. A less accurate fix replaces nothing. */
function PositionOffer({ customer }: Pick<RoundStop, 'customer'>) {
  const { t } = useTranslation();
  const requestPositionPin = usePositionPin();
  const [saveCustomerPin] = useSaveCustomerPinMutation();
  const [outcome, setOutcome] = useState<'positionHint' | 'positionInaccurate' | 'pinSaved'>('positionHint');
  const [savePosition, isLocating] = useAsyncAction(async () => {
    const pin = await requestPositionPin();
    if (!pin) return;
    if (pin.isApproximate) return setOutcome('positionInaccurate');
    await saveCustomerPin({ customerId: customer.id, pin }).unwrap();
    setOutcome('pinSaved');
  });

  if (outcome === 'pinSaved') return <NoticeBanner icon="check" tone="success" message={t('rounds.visit.pinSaved')} />;
  if (customer.pin && !customer.pin.isApproximate) return null;
  return (
    <>
      <NoticeBanner icon="map-marker-question-outline" message={t(`rounds.visit.${outcome}`)} />
      <ActionButton
        variant="secondary"
        icon="crosshairs-gps"
        label={t('location.useMyPosition')}
        isBusy={isLocating}
        onPress={savePosition}
      />
    </>
  );
}

interface VisitSheetProps extends Pick<RoundStop, 'customer'> {
  onUndo(): void;
  onDismiss(): void;
}

/** The follow-up actions for a stop that was just marked visited. */
export function VisitSheet({ customer, onUndo, onDismiss }: VisitSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor(routeName: 'EventForm' | 'OrderEditor') {
    onDismiss();
    navigation.navigate(routeName, { customerId: customer.id });
  }

  function undoVisit() {
    onDismiss();
    onUndo();
  }

  return (
    <BottomSheetModal
      title={t('rounds.visit.title', { name: customer.businessName })}
      onDismiss={onDismiss}
      footer={
        <ActionRow
          secondary={{ icon: 'undo', label: t('common.undo'), onPress: undoVisit }}
          primary={{ label: t('common.done'), onPress: onDismiss }}
        />
      }
    >
      <RowGroup>
        <GroupRow
          hasIconTile
          icon="note-edit-outline"
          label={t('rounds.visit.logEvent')}
          onPress={() => openEditor('EventForm')}
        />
        <GroupRow
          hasIconTile
          icon="cart-plus"
          label={t('rounds.visit.startOrder')}
          onPress={() => openEditor('OrderEditor')}
        />
      </RowGroup>
      <PositionOffer customer={customer} />
    </BottomSheetModal>
  );
}
