import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PercentBar } from '@/components/PercentBar';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import type { RankedSale, SalesSummary } from '@/domain/sales';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDefined } from '@/utils/joinDefined';

interface ShareBarsProps {
  sales: (RankedSale & { caption?: string })[];
  summary: SalesSummary;
}

/** Shows each sale as a share of the summary's subtotal. */
export function ShareBars({ sales, summary }: ShareBarsProps) {
  const { formatMoney, formatPercent } = useFormatter();
  return (
    <Card style={styles.card}>
      {sales.map(({ id, name, subtotalCents, caption }) => {
        const percent = subtotalCents && Math.round((100 * subtotalCents) / summary.subtotalCents);
        return (
          <View key={id} accessible style={styles.share}>
            <View style={LAYOUT.spreadRow}>
              <AppText variant="label" weight="medium" numberOfLines={2} style={LAYOUT.shrink}>
                {name}
              </AppText>
              <AppText variant="label" weight="bold">
                {formatMoney(subtotalCents, summary.currency)}
              </AppText>
            </View>
            <PercentBar percent={percent} />
            <AppText variant="caption" color="secondaryText">
              {joinDefined([formatPercent(percent), caption])}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
  share: { gap: 4 },
});
