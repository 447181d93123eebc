import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LAYOUT } from '@/config/layout';
import type { OrderWithLines } from '@/domain/order';
import { useFormatter } from '@/hooks/useFormatter';
import { AmountRow } from '../shared/AmountRow';
import { useLineDescription } from '../shared/useLineDescription';
import { useTermsSummary } from '../shared/useTermsSummary';

/** What the customer signs for. Its lines scroll, and the total stays in view. */
export function OrderSummary({ order }: { order: OrderWithLines }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const describeLine = useLineDescription(order.currency);
  const terms = useTermsSummary()(order);
  return (
    <Card style={styles.card}>
      <AppText weight="medium" numberOfLines={2}>
        {order.customerName}
      </AppText>
      {/* FlashList cannot size itself to its content. */}
      <FlatList
        data={order.lines}
        windowSize={5}
        ListFooterComponent={
          terms ? (
            <AppText variant="caption" color="secondaryText">
              {terms}
            </AppText>
          ) : null
        }
        contentContainerStyle={LAYOUT.stack}
        renderItem={({ item: line }) => (
          <View style={LAYOUT.spreadRow}>
            <View style={LAYOUT.shrink}>
              <AppText variant="label" numberOfLines={2}>
                {line.name}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {describeLine(line)}
              </AppText>
            </View>
            <AppText variant="label" weight="medium">
              {formatMoney(line.lineTotalCents, order.currency)}
            </AppText>
          </View>
        )}
      />
      <Divider />
      <AmountRow label={t('fields.vat')} cents={order.vatCents} currency={order.currency} />
      <AmountRow isTotal label={t('orders.total')} cents={order.totalCents} currency={order.currency} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1, maxHeight: '52%' } });
