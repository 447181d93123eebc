import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { CustomerSearchList } from '@/components/CustomerSearchList';
import { Icon } from '@/components/Icon';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SelectionMark } from '@/components/SelectionMark';
import { TitleBar } from '@/components/TitleBar';
import { useFeedback } from '@/context/FeedbackContext';
import type { Customer } from '@/domain/customer';
import { MAX_STOP_COUNT, type RoundWithStops } from '@/domain/round';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { useAddStopsMutation, useGetRoundQuery } from '@/store/roundApi';
import { joinDefined } from '@/utils/joinDefined';

function CustomerPicker({ round }: { round: RoundWithStops }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { showMessage } = useFeedback();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const liftDiscardGuard = useDiscardGuard(selectedIds.length > 0);
  const [addStops] = useAddStopsMutation();
  const [addSelection, isAdding] = useAsyncAction(async () => {
    await addStops({ roundId: round.id, customerIds: selectedIds }).unwrap();
    liftDiscardGuard();
    closeScreen();
  });

  function toggleCustomer(customerId: string) {
    if (selectedIds.includes(customerId)) setSelectedIds(selectedIds.filter((id) => id !== customerId));
    else if (round.stops.length + selectedIds.length < MAX_STOP_COUNT) setSelectedIds([...selectedIds, customerId]);
    else showMessage(t('errors.tooManyStops', { limit: MAX_STOP_COUNT }));
  }

  function renderCustomer({ id, businessName, city, pin }: Customer) {
    const rowProps = { title: businessName, subtitle: joinDefined([city, !pin && t('rounds.picker.unlocated')]) };
    if (round.stops.some((stop) => stop.customer.id === id)) {
      return (
        <CardRow {...rowProps} leading={<Icon name="check-circle" size={24} color="success" />}>
          <AppText variant="caption" weight="medium" color="success">
            {t('rounds.alreadyAdded')}
          </AppText>
        </CardRow>
      );
    }
    const isSelected = selectedIds.includes(id);
    return (
      <CardRow
        {...rowProps}
        isChecked={isSelected}
        isHighlighted={isSelected}
        leading={<SelectionMark isSelected={isSelected} />}
        onPress={() => toggleCustomer(id)}
      />
    );
  }

  return (
    <Screen>
      <TitleBar variant="close" title={t('rounds.picker.title')} subtitle={round.name} />
      <CustomerSearchList
        renderCustomer={renderCustomer}
        emptyAction={{
          icon: 'plus',
          label: t('customers.new'),
          onPress: () => navigation.navigate('CustomerForm', {}),
        }}
      />
      <ActionFooter
        primary={{
          label:
            selectedIds.length > 0 ? t('rounds.picker.add', { count: selectedIds.length }) : t('rounds.addTo.title'),
          isDisabled: selectedIds.length === 0,
          isBusy: isAdding,
          onPress: addSelection,
        }}
      />
    </Screen>
  );
}

export function RoundCustomerPickerScreen({ route }: ScreenProps<'RoundCustomerPicker'>) {
  const { t } = useTranslation();
  const roundQuery = useGetRoundQuery(route.params.roundId);
  return (
    <QueryScreen title={t('rounds.picker.title')} query={roundQuery}>
      {(round) => <CustomerPicker round={round} />}
    </QueryScreen>
  );
}
