import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { ActionFooter } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING } from '@/config/theme';
import type { TaskProgress } from '@/domain/import/task';

export function ProgressView({ progress, onCancel }: { progress: TaskProgress; onCancel(): void }) {
  const { t } = useTranslation();
  const title = t(`imports.progress.${progress.phase}`);
  return (
    <>
      <View style={[LAYOUT.fill, LAYOUT.centered, styles.content]}>
        <IconTile icon="tray-arrow-down" size={112} isRound />
        <AppText role="heading" variant="title" aria-live="polite" style={LAYOUT.centeredText}>
          {title}
        </AppText>
        <View style={styles.track}>
          <ProgressBar aria-label={title} progress={progress.fraction} style={styles.bar} />
        </View>
        <AppText color="secondaryText" style={LAYOUT.centeredText}>
          {t('imports.progress.hint')}
        </AppText>
      </View>
      <ActionFooter primary={{ label: t('common.cancel'), variant: 'secondary', onPress: onCancel }} />
    </>
  );
}

const BAR_HEIGHT = 8;

const styles = StyleSheet.create({
  content: { paddingHorizontal: 40, gap: SPACING.page },
  track: { width: '100%', maxWidth: 360, height: BAR_HEIGHT },
  bar: { height: BAR_HEIGHT, borderRadius: RADII.pill },
});
