import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardRow } from '@/components/CardRow';
import { DateField } from '@/components/DateField';
import { Icon } from '@/components/Icon';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import type { OrderHeader, OrderWithLines } from '@/domain/order';
import { extractTradeTerms } from '@/domain/tradeTerms';
import { useGetTradeTermsQuery } from '@/store/tradeTermsApi';
import { TotalsCard } from '../shared/TotalsCard';
import { useTermsSummary } from '../shared/useTermsSummary';
import { NotesField } from './NotesField';
import { isCompleteHeader, type PartialHeader } from './useDraftHeader';

interface DraftFooterProps {
  header: PartialHeader;
  /** Null until the draft is stored. */
  order: OrderWithLines | null;
  onChange(changes: Partial<OrderHeader>): void;
}

/** What follows the lines. The fields that rarely change come after the totals, so that the totals stay in view. */
export function DraftFooter({ header, order, onChange }: DraftFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summarizeTerms = useTermsSummary();
  const { customerId, supplierId } = header;
  const { currentData: usualTerms } = useGetTradeTermsQuery(
    !order && customerId && supplierId ? { customerId, supplierId } : skipToken
  );
  const terms = order ?? usualTerms;
  return (
    <View style={styles.footer}>
      <View style={LAYOUT.fieldRow}>
        <DateField
          label={t('orders.deliveryDate')}
          value={header.deliveryDate}
          style={LAYOUT.fill}
          onChange={(deliveryDate) => onChange({ deliveryDate })}
          onClear={() => onChange({ deliveryDate: null })}
        />
        <NotesField value={header.notes ?? ''} onChange={(notes) => onChange({ notes })} />
      </View>
      {order && order.lines.length > 0 && <TotalsCard order={order} />}
      {terms && isCompleteHeader(header) && (
        <CardRow
          title={t('tradeTerms.orderTitle')}
          subtitle={summarizeTerms(terms)}
          leading={<Icon name="handshake-outline" color="secondaryText" />}
          trailing={<Icon name="chevron-right" color="secondaryText" />}
          onPress={() => navigation.navigate('OrderTerms', { header, terms: extractTradeTerms(terms) })}
        />
      )}
      <DateField
        label={t('orders.orderDate')}
        value={header.orderDate}
        onChange={(orderDate) => onChange({ orderDate })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.card, paddingTop: 4 } });
