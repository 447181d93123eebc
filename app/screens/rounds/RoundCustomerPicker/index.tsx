import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { CardRow } from '@/components/CardRow';
import { EmptyListView, NoMatchView } from '@/components/EmptyListView';
import { Icon } from '@/components/Icon';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { PagedList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StatusBadge } from '@/components/StatusBadge';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import { useFeedback } from '@/context/FeedbackContext';
import type { Customer } from '@/domain/customer';
import { MAX_STOP_COUNT, type RoundWithStops } from '@/domain/round';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { useListCustomersInfiniteQuery } from '@/store/customerApi';
import { useAddStopsMutation, useGetRoundQuery } from '@/store/roundApi';
import { joinDefined } from '@/utils/joinDefined';

function CustomerPicker({ round }: { round: RoundWithStops }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText);
  const customersQuery = useListCustomersInfiniteQuery(query);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const liftDiscardGuard = useDiscardGuard(selectedIds.length > 0);
  const [addStops] = useAddStopsMutation();
  const [addSelection, isAdding] = useAsyncAction(async () => {
    await addStops({ roundId: round.id, customerIds: selectedIds }).unwrap();
    liftDiscardGuard();
    navigation.goBack();
  });

  function toggleCustomer(customerId: string) {
    if (selectedIds.includes(customerId)) setSelectedIds(selectedIds.filter((id) => id !== customerId));
    else if (round.stops.length + selectedIds.length < MAX_STOP_COUNT) setSelectedIds([...selectedIds, customerId]);
    else showMessage(t('errors.tooManyStops', { limit: MAX_STOP_COUNT }));
  }

  function renderCustomer({ id, businessName, city, pin }: Customer) {
    const rowProps = {
      title: businessName,
      subtitle: joinDefined([city, !pin && t('rounds.picker.unlocated')]),
      leading: <InitialsAvatar name={businessName} />,
    };
    if (round.stops.some((stop) => stop.customer.id === id)) {
      return <CardRow {...rowProps} trailing={<StatusBadge tone="neutral" label={t('rounds.alreadyAdded')} />} />;
    }
    const isSelected = selectedIds.includes(id);
    return (
      <CardRow
        {...rowProps}
        isChecked={isSelected}
        isHighlighted={isSelected}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={24}
            color={isSelected ? 'primary' : 'secondaryText'}
          />
        }
        onPress={() => toggleCustomer(id)}
      />
    );
  }

  return (
    <Screen>
      <TitleBar variant="close" title={t('rounds.picker.title')} subtitle={round.name} />
      <View style={LAYOUT.controls}>
        <SearchField value={searchText} placeholder={t('customers.searchPlaceholder')} onChange={setSearchText} />
      </View>
      <View style={LAYOUT.fill}>
        <PagedList
          query={customersQuery}
          renderItem={renderCustomer}
          emptyView={
            query ? (
              <NoMatchView onClear={() => setSearchText('')} />
            ) : (
              <EmptyListView
                icon="account-group-outline"
                title={t('customers.empty.title')}
                message={t('customers.empty.message')}
                action={{
                  icon: 'plus',
                  label: t('customers.new'),
                  onPress: () => navigation.navigate('CustomerForm', {}),
                }}
              />
            )
          }
        />
      </View>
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
