import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LAYOUT } from '@/config/layout';
import { useColors } from '@/config/theme';
import { FONTS } from '@/config/typography';
import type { MonthlySale } from '@/domain/sales';
import { useFormatter } from '@/hooks/useFormatter';

const CHART_HEIGHT = 180;
const MAX_VISIBLE_MONTH_COUNT = 12;

/** The heading gives the exact amount of the tapped month, or of the latest one. */
export function MonthlyChart({ months, currency }: { months: MonthlySale[]; currency: string }) {
  const colors = useColors();
  const { formatDate, formatMoney, formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);
  const [tappedMonth, setTappedMonth] = useState<string>();
  const selectedSale = months.find(({ month }) => month === tappedMonth) ?? months[months.length - 1];
  const describeSale = (sale: MonthlySale) =>
    `${formatDate(sale.month, 'monthYear')} ${formatMoney(sale.subtotalCents, currency)}`;

  return (
    <Card>
      <View style={LAYOUT.amountRow}>
        <AppText variant="label" color="secondaryText">
          {formatDate(selectedSale.month, 'monthYear')}
        </AppText>
        <AppText variant="amount" style={LAYOUT.pushedRight}>
          {formatMoney(selectedSale.subtotalCents, currency)}
        </AppText>
      </View>
      <View style={{ height: CHART_HEIGHT }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={months.map(({ subtotalCents }, index) => ({ index: String(index), amount: subtotalCents / 100 }))}
            xKey="index"
            series={[{ yKey: 'amount', key: 'amount', color: colors.primary }]}
            width={width}
            height={CHART_HEIGHT}
            barRadius={4}
            barWidthRatio={Math.min(0.7, months.length / 6)}
            scrollable={months.length > MAX_VISIBLE_MONTH_COUNT}
            visiblePoints={MAX_VISIBLE_MONTH_COUNT}
            initialIndex="end"
            formatXLabel={(index) => formatDate(months[Number(index)].month, 'month')}
            formatYLabel={(amount) => formatNumber(amount, 2)}
            selectedBar={{ dataIndex: months.indexOf(selectedSale), seriesKey: 'amount' }}
            interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => setTappedMonth(months[dataIndex].month) }}
            tooltip={false}
            accessibilityLabel={months.map(describeSale).join(', ')}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.divider,
              axis: colors.divider,
              text: colors.text,
              mutedText: colors.secondaryText,
              typography: { fontFamily: FONTS.regular, axisLabelSize: 11 },
            }}
          />
        )}
      </View>
    </Card>
  );
}
