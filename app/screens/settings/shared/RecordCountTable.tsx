import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import type { RecordCounts } from '@/domain/backup';
import { useFormatter } from '@/hooks/useFormatter';

const RECORD_TYPES: (keyof RecordCounts)[] = ['orders', 'customers', 'suppliers', 'products', 'events', 'rounds'];

/** With `currentCounts`, compares the phone's records with the backup's. */
export function RecordCountTable({ counts, currentCounts }: { counts: RecordCounts; currentCounts?: RecordCounts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <RowGroup>
      {currentCounts && (
        <View style={[LAYOUT.row, styles.row]}>
          <View style={LAYOUT.fill} />
          {[t('backup.import.current'), t('backup.import.incoming')].map((heading) => (
            <AppText key={heading} variant="caption" color="secondaryText" style={styles.count}>
              {heading}
            </AppText>
          ))}
        </View>
      )}
      {RECORD_TYPES.map((type) => (
        <View key={type} accessible style={[LAYOUT.row, styles.row]}>
          <AppText style={LAYOUT.fill}>{t(`backup.counts.${type}`)}</AppText>
          {currentCounts && (
            <AppText color="secondaryText" style={styles.count}>
              {formatNumber(currentCounts[type])}
            </AppText>
          )}
          <AppText weight="bold" style={styles.count}>
            {formatNumber(counts[type])}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.card },
  count: { minWidth: 72, textAlign: 'right' },
});
