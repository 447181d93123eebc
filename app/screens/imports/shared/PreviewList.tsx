import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { CountTileRow } from '@/components/CountTileRow';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { CardList } from '@/components/PagedList';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import type { en } from '@/lang/en';
import { type RowStatus, STATUS_TONES } from './PreviewRow';

export interface RowFilter<Row> {
  name: keyof typeof en.imports.filters;
  isMatch(row: Row): boolean;
}

interface PreviewListProps<Row> {
  header: ReactNode;
  notices: ReactNode;
  rows: Row[];
  /** The statuses that have a tile with their row count. */
  statuses: RowStatus[];
  /** Offered between "All rows" and "Errors". */
  filter: RowFilter<Row>;
  submit: { label: string; rowCount: number; isBusy: boolean; onPress(): void };
  renderRow(row: Row): ReactNode;
}

const ALL_ROWS_FILTER: RowFilter<unknown> = { name: 'all', isMatch: () => true };
const ERRORS_FILTER: RowFilter<{ status: RowStatus }> = { name: 'errors', isMatch: (row) => row.status === 'skipped' };

export function PreviewList<Row extends { id: string; status: RowStatus }>(props: PreviewListProps<Row>) {
  const { header, notices, rows, statuses, filter, submit, renderRow } = props;
  const { t } = useTranslation();
  const [activeFilter, setActiveFilter] = useState<RowFilter<Row>>(ALL_ROWS_FILTER);
  const visibleRows = useMemo(() => rows.filter(activeFilter.isMatch), [rows, activeFilter]);
  const tiles = statuses.map((status) => ({
    label: t(`imports.totals.${status}`),
    count: rows.filter((row) => row.status === status).length,
    tone: STATUS_TONES[status],
  }));
  const isEmpty = submit.rowCount === 0;
  return (
    <>
      <CardList
        items={visibleRows}
        renderItem={renderRow}
        header={
          <View style={[LAYOUT.stack, styles.header]}>
            {header}
            <CountTileRow tiles={tiles} />
            {notices}
            <View style={styles.filters}>
              <FilterChipRow>
                {[ALL_ROWS_FILTER, filter, ERRORS_FILTER].map((rowFilter) => (
                  <FilterChip
                    key={rowFilter.name}
                    label={t(`imports.filters.${rowFilter.name}`)}
                    isSelected={rowFilter === activeFilter}
                    onPress={() => setActiveFilter(rowFilter)}
                  />
                ))}
              </FilterChipRow>
            </View>
            {visibleRows.length === 0 && (
              <AppText color="secondaryText" style={[LAYOUT.centeredText, styles.noRows]}>
                {t('imports.noRows')}
              </AppText>
            )}
          </View>
        }
      />
      <ActionFooter
        primary={{
          label: isEmpty ? t('imports.nothingToImport') : submit.label,
          isDisabled: isEmpty,
          isBusy: submit.isBusy,
          onPress: submit.onPress,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.card },
  filters: { paddingTop: 4 },
  noRows: { paddingVertical: 32 },
});
