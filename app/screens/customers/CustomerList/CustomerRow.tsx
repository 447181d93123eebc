import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { Icon, type IconName } from '@/components/Icon';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { type CalendarDate, convertToCalendarDate } from '@/domain/calendarDate';
import { type CustomerListItem, hasRecentOrder } from '@/domain/customer';
import type { Coordinates } from '@/domain/distance';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { useFormatter } from '@/hooks/useFormatter';

interface ActivityDateProps {
  icon: IconName;
  text: string;
  /** Read by screen readers in place of `text`, which the icon explains. */
  accessibilityLabel?: string;
  isOverdue?: boolean;
}

function ActivityDate({ icon, text, accessibilityLabel, isOverdue }: ActivityDateProps) {
  const color = isOverdue ? 'warning' : 'secondaryText';
  return (
    <View style={styles.date}>
      <Icon name={icon} size={14} color={color} />
      <AppText
        variant="caption"
        weight={isOverdue ? 'medium' : 'regular'}
        color={color}
        aria-label={accessibilityLabel}
      >
        {text}
      </AppText>
    </View>
  );
}

interface CustomerRowProps {
  customer: CustomerListItem;
  position: Coordinates | null;
  today: CalendarDate;
}

export function CustomerRow({ customer, position, today }: CustomerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCompactDate } = useFormatter();
  const distanceLabel = useDistanceLabel(position, customer.pin);
  const { lastOrderDate, lastEventAt } = customer;
  const orderDate = lastOrderDate && formatCompactDate(lastOrderDate, today);
  const eventDate = lastEventAt && formatCompactDate(convertToCalendarDate(new Date(lastEventAt)), today);

  return (
    <CardRow
      title={customer.businessName}
      subtitle={customer.city}
      leading={<InitialsAvatar name={customer.businessName} />}
      trailing={
        position && (
          <AppText variant="caption" color="secondaryText">
            {distanceLabel ?? t('customers.noPin')}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
    >
      <View style={styles.dates}>
        <ActivityDate
          icon="receipt-text-outline"
          text={orderDate ?? t('customers.noOrders')}
          accessibilityLabel={orderDate ? t('customers.lastOrder', { date: orderDate }) : undefined}
          isOverdue={!hasRecentOrder(customer, today)}
        />
        <ActivityDate
          icon="message-text-outline"
          text={eventDate ?? t('customers.noEvents')}
          accessibilityLabel={eventDate ? t('customers.lastEvent', { date: eventDate }) : undefined}
        />
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, marginTop: 2 },
  date: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
