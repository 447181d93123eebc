import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StatusBadge } from '@/components/StatusBadge';
import { LAYOUT } from '@/config/layout';
import type { Tone } from '@/config/theme';
import type { SkippedRow } from '@/domain/import/skippedRow';

export const STATUS_TONES = {
  new: 'success',
  updated: 'info',
  duplicate: 'warning',
  skipped: 'error',
} satisfies Record<string, Tone>;

export type RowStatus = keyof typeof STATUS_TONES;

const INLINE_AMOUNT_MIN_WIDTH = 380;

interface PreviewRowProps {
  rowNumber: number;
  status: RowStatus;
  title: string;
  detail?: string;
  /** Why the row is skipped or needs attention. */
  note?: string;
  amount?: string;
}

export function PreviewRow({ rowNumber, status, title, detail, note, amount }: PreviewRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isAmountInline = width / fontScale >= INLINE_AMOUNT_MIN_WIDTH;
  return (
    <Card style={LAYOUT.row}>
      <AppText
        variant="caption"
        color="secondaryText"
        aria-label={t('imports.rowNumber', { rowNumber })}
        style={styles.rowNumber}
      >
        {rowNumber}
      </AppText>
      <View style={LAYOUT.fill}>
        <AppText variant="label" weight="medium" numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
        {note ? (
          <AppText variant="caption" color={status === 'skipped' ? 'error' : 'warning'} numberOfLines={4}>
            {note}
          </AppText>
        ) : null}
      </View>
      <View style={isAmountInline ? LAYOUT.row : LAYOUT.trailing}>
        {amount ? (
          <AppText variant="label" weight="bold">
            {amount}
          </AppText>
        ) : null}
        <StatusBadge label={t(`imports.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </View>
    </Card>
  );
}

export function SkippedPreviewRow({ row: { rowNumber, label, reason, value } }: { row: SkippedRow }) {
  const { t } = useTranslation();
  return (
    <PreviewRow
      rowNumber={rowNumber}
      status="skipped"
      title={label || t('imports.rowNumber', { rowNumber })}
      note={t(`imports.skipReasons.${reason}`, { value })}
    />
  );
}

const styles = StyleSheet.create({ rowNumber: { minWidth: 22 } });
