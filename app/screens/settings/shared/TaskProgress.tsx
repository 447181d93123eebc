import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING, useColors } from '@/config/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { BackupTask } from './useBackupTask';

export function TaskProgress({ title, task }: { title: string; task: BackupTask }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const colors = useColors();
  const percent = task.percent ?? 0;
  return (
    <>
      <View style={[LAYOUT.fill, LAYOUT.centered, styles.content]}>
        <AppText variant="largeTitle">{formatPercent(percent)}</AppText>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.divider }]}
        >
          <View style={[LAYOUT.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
        <AppText role="heading" variant="heading" style={LAYOUT.centeredText}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={LAYOUT.centeredText}>
          {t('backup.keepOpen')}
        </AppText>
      </View>
      <ActionFooter
        primary={{
          variant: 'secondary',
          label: t(task.isCancelling ? 'backup.cancelling' : 'common.cancel'),
          isBusy: task.isCancelling,
          onPress: task.cancelTask,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: 2 * SPACING.page, gap: SPACING.card },
  track: { width: '100%', maxWidth: 360, height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
});
