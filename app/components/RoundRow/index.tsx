import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { LAYOUT } from '@/config/layout';
import { RADII, useColors } from '@/config/theme';
import { type CalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import type { RoundSummary } from '@/domain/round';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDefined } from '@/utils/joinDefined';

interface RoundRowProps {
  round: RoundSummary;
  today: CalendarDate;
  trailing?: ReactNode;
  /** Further lines under the progress. */
  children?: ReactNode;
  onPress?(): void;
}

function DateTile({ date, today }: { date: CalendarDate; today: CalendarDate }) {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const tone = date < today ? 'neutral' : 'primary';
  const foreground = date === today ? 'onPrimary' : tone;
  const backgroundColor = date === today ? colors.primary : colors[`${tone}Tint`];
  return (
    <View aria-hidden style={[LAYOUT.centered, styles.dateTile, { backgroundColor }]}>
      <AppText variant="micro" weight="medium" color={foreground} allowFontScaling={false}>
        {formatDate(date, 'shortWeekday')}
      </AppText>
      <AppText variant="amount" color={foreground} allowFontScaling={false}>
        {parseCalendarDate(date).getDate()}
      </AppText>
    </View>
  );
}

function ProgressBar({ round: { stopCount, visitedCount, skippedCount } }: { round: RoundSummary }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.progressBar, { backgroundColor: colors.divider }]}>
      <View style={{ flex: visitedCount, backgroundColor: colors.success }} />
      <View style={{ flex: skippedCount, backgroundColor: colors.secondaryText }} />
      <View style={{ flex: stopCount - visitedCount - skippedCount }} />
    </View>
  );
}

export function RoundRow({ round, today, trailing, children, onPress }: RoundRowProps) {
  const { t } = useTranslation();
  const { formatCompactDate } = useFormatter();
  const { stopCount, visitedCount, skippedCount } = round;
  const hasProgress = stopCount > 0 && (round.date <= today || visitedCount + skippedCount > 0);
  return (
    <CardRow
      title={round.name}
      subtitle={joinDefined([
        formatCompactDate(round.date, today),
        hasProgress ? t('rounds.progress', { visitedCount, stopCount }) : t('rounds.stopCount', { count: stopCount }),
        skippedCount > 0 ? t('rounds.skippedCount', { count: skippedCount }) : null,
      ])}
      leading={<DateTile date={round.date} today={today} />}
      trailing={trailing}
      onPress={onPress}
    >
      {hasProgress && <ProgressBar round={round} />}
      {children}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  dateTile: { width: 44, height: 44, borderRadius: RADII.button },
  progressBar: { height: 4, marginTop: 5, borderRadius: RADII.pill, flexDirection: 'row', overflow: 'hidden' },
});
