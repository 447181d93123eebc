import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { EmptyListView } from '@/components/EmptyListView';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { PeriodChip } from '@/components/PeriodChip';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SupplierChip } from '@/components/SupplierChip';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import { type Period, resolvePeriod } from '@/domain/period';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useToday';
import { useExportSalesMutation, useGetSalesSummariesQuery } from '@/store/salesApi';
import { SummaryBody } from './SummaryBody';

export function SalesSummaryScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('last12Months');
  const [supplierId, setSupplierId] = useState<string>();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const filter = { dateRange: resolvePeriod(period, today), supplierId };
  const { currentData: summaries, error, refetch } = useGetSalesSummariesQuery(filter);
  const [exportSales] = useExportSalesMutation();
  const [exportCsv, isExporting] = useAsyncAction(() => exportSales(filter).unwrap());
  const summary = summaries?.find(({ currency }) => currency === selectedCurrency) ?? summaries?.at(0);

  return (
    <Screen>
      <TitleBar title={t('sales.title')} subtitle={t('sales.subtitle')} />
      <View style={LAYOUT.controls}>
        <FilterChipRow>
          <PeriodChip period={period} onChange={setPeriod} />
          <SupplierChip supplierId={supplierId} onChange={setSupplierId} />
          {summaries &&
            summaries.length > 1 &&
            summaries.map(({ currency }) => (
              <FilterChip
                key={currency}
                label={currency}
                isSelected={currency === summary?.currency}
                onPress={() => setSelectedCurrency(currency)}
              />
            ))}
        </FilterChipRow>
      </View>
      <QueryView query={{ data: summaries, error, refetch }}>
        {() =>
          summary ? (
            <>
              <SummaryBody summary={summary} filter={filter} />
              <ActionFooter
                primary={{
                  icon: 'file-export-outline',
                  label: t('sales.export'),
                  isBusy: isExporting,
                  onPress: exportCsv,
                }}
              />
            </>
          ) : (
            <EmptyListView icon="chart-line" title={t('sales.empty.title')} message={t('sales.empty.message')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
