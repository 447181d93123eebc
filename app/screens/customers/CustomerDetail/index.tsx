import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddToRoundSheet } from '@/components/AddToRoundSheet';
import { QueryScreen } from '@/components/QueryView';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { SPACING } from '@/config/theme';
import type { CustomerDetail } from '@/domain/customer';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { usePosition } from '@/hooks/usePosition';
import type { ScreenProps } from '@/navigation/types';
import { useGetCustomerQuery } from '@/store/customerApi';
import { joinDefined } from '@/utils/joinDefined';
import { ContactCard } from './ContactCard';
import { HistoryList } from './HistoryList';
import { type HistoryTab, HistoryTabs } from './HistoryTabs';
import { QuickActions } from './QuickActions';
import { useContactActions } from './useContactActions';

function CustomerPage({ customer }: { customer: CustomerDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position } = usePosition({ shouldReadOnMount: customer.pin !== null });
  const distance = useDistanceLabel(position, customer.pin);
  const { startNavigation, startCall } = useContactActions(customer);
  const [selectedTab, setSelectedTab] = useState<HistoryTab>('orders');
  const [isRoundSheetOpen, setIsRoundSheetOpen] = useState(false);
  const customerId = customer.id;

  // Each selects its tab first, so that the new record is in view on return.
  function createOrder() {
    setSelectedTab('orders');
    navigation.navigate('OrderEditor', { customerId });
  }

  function createEvent() {
    setSelectedTab('events');
    navigation.navigate('EventForm', { customerId });
  }

  const header = (
    <View style={styles.header}>
      <QuickActions
        actions={[
          { icon: 'cart-plus', label: t('customers.actions.newOrder'), isPrimary: true, onPress: createOrder },
          { icon: 'message-plus-outline', label: t('customers.actions.newEvent'), onPress: createEvent },
          { icon: 'navigation-variant-outline', label: t('customers.actions.navigate'), onPress: startNavigation },
          { icon: 'phone-outline', label: t('customers.actions.call'), onPress: startCall },
          {
            icon: 'map-marker-plus-outline',
            label: t('customers.actions.addToRound'),
            onPress: () => setIsRoundSheetOpen(true),
          },
        ]}
      />
      <ContactCard customer={customer} />
      <HistoryTabs
        selectedTab={selectedTab}
        counts={{ orders: customer.orderCount, events: customer.eventCount }}
        onSelect={setSelectedTab}
      />
    </View>
  );

  return (
    <Screen>
      <TitleBar
        title={customer.businessName}
        subtitle={joinDefined([customer.city, distance && t('customers.distanceAway', { distance })])}
      >
        <RoundButton
          icon="pencil-outline"
          label={t('customers.edit')}
          onPress={() => navigation.navigate('CustomerForm', { customerId })}
        />
      </TitleBar>
      <HistoryList customerId={customerId} tab={selectedTab} header={header} />
      {isRoundSheetOpen && <AddToRoundSheet customerId={customerId} onDismiss={() => setIsRoundSheetOpen(false)} />}
    </Screen>
  );
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('customers.customer')} query={useGetCustomerQuery(route.params.customerId)}>
      {(customer) => <CustomerPage key={customer.id} customer={customer} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.card, paddingBottom: SPACING.card } });
