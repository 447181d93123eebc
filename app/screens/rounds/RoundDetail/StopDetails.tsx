import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { StatusBadge } from '@/components/StatusBadge';
import { type CalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import type { RoundStop } from '@/domain/round';
import { joinDefined } from '@/utils/joinDefined';
import { STOP_TONES } from '../shared/stopPins';

/** The lines under a stop's name: its status, its address or last order, and the state of its pin. */
export function StopDetails({ stop, today, isNext }: { stop: RoundStop; today: CalendarDate; isNext: boolean }) {
  const { t } = useTranslation();
  const { status, customer } = stop;

  function describeLastOrder(): string {
    if (!customer.lastOrderDate) return t('rounds.stop.noOrders');
    const dayCount = differenceInCalendarDays(parseCalendarDate(today), parseCalendarDate(customer.lastOrderDate));
    return dayCount > 0 ? t('rounds.stop.lastOrder', { count: dayCount }) : t('rounds.stop.orderedToday');
  }

  function describeLocation(): string {
    if (!customer.pin) return t('rounds.stop.unlocated');
    const address = joinDefined([customer.address, customer.city], ', ');
    return joinDefined([address, customer.pin.isApproximate && t('rounds.stop.approximate')]);
  }

  const lines = [describeLocation(), isNext && joinDefined([t('rounds.stop.next'), describeLastOrder()])];
  return (
    <View style={styles.details}>
      {status !== 'planned' && (
        <StatusBadge
          icon={status === 'visited' ? 'check' : 'debug-step-over'}
          tone={STOP_TONES[status]}
          label={t(`rounds.stop.${status}`)}
        />
      )}
      {lines.some(Boolean) && (
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {joinDefined(lines, '\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  text: { flexShrink: 1 },
});
