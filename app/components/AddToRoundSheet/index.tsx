import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { Icon } from '@/components/Icon';
import { PlanRoundSheet } from '@/components/PlanRoundSheet';
import { QueryView } from '@/components/QueryView';
import { RoundRow } from '@/components/RoundRow';
import { LAYOUT } from '@/config/layout';
import { useFeedback } from '@/context/FeedbackContext';
import type { Round } from '@/domain/round';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useToday';
import { useAddStopsMutation, useListRoundChoicesQuery } from '@/store/roundApi';

/** Appends the customer to a round of today or later, or to a new round. */
export function AddToRoundSheet({ customerId, onDismiss }: { customerId: string; onDismiss(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { showMessage } = useFeedback();
  const roundsQuery = useListRoundChoicesQuery({ today, customerId });
  const [addStops] = useAddStopsMutation();
  const [isCreating, setIsCreating] = useState(false);
  const [addToRound] = useAsyncAction(async ({ id: roundId, name }: Round) => {
    await addStops({ roundId, customerIds: [customerId] }).unwrap();
    onDismiss();
    showMessage(t('rounds.addTo.added', { name }), {
      label: t('rounds.addTo.open'),
      onPress: () => navigation.navigate('RoundDetail', { roundId }),
    });
  });

  if (isCreating) return <PlanRoundSheet customerIds={[customerId]} onDismiss={onDismiss} />;
  return (
    <BottomSheetModal
      title={t('rounds.addTo.title')}
      onDismiss={onDismiss}
      footer={
        <ActionButton variant="secondary" icon="plus" label={t('rounds.new')} onPress={() => setIsCreating(true)} />
      }
    >
      <QueryView query={roundsQuery}>
        {(rounds) => (
          <View style={LAYOUT.stack}>
            {rounds.length === 0 && <AppText color="secondaryText">{t('rounds.addTo.empty')}</AppText>}
            {rounds.map((round) => (
              <RoundRow
                key={round.id}
                round={round}
                today={today}
                trailing={
                  <Icon
                    name={round.hasCustomer ? 'check-circle' : 'plus'}
                    size={24}
                    color={round.hasCustomer ? 'success' : 'primary'}
                  />
                }
                onPress={round.hasCustomer ? undefined : () => addToRound(round)}
              >
                {round.hasCustomer && (
                  <AppText variant="caption" weight="medium" color="success">
                    {t('rounds.alreadyAdded')}
                  </AppText>
                )}
              </RoundRow>
            ))}
          </View>
        )}
      </QueryView>
    </BottomSheetModal>
  );
}
