import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, SPACING, useColors } from '@/config/theme';
import type { StopStatus } from '@/domain/round';

interface StopActionButtonProps extends Pick<TouchableProps, 'aria-label' | 'disabled' | 'onPress'> {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
}

function StopActionButton({ icon, label, isPrimary, ...touchableProps }: StopActionButtonProps) {
  const colors = useColors();
  const foreground = isPrimary ? 'onPrimary' : 'text';
  return (
    <Touchable
      {...touchableProps}
      style={[LAYOUT.centered, styles.button, { backgroundColor: isPrimary ? colors.primary : colors.background }]}
    >
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="label" weight="bold" color={foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface NextStopActionsProps {
  name: string;
  canNavigate: boolean;
  onNavigate(): void;
  onChangeStatus(status: StopStatus): void;
}

export function NextStopActions({ name, canNavigate, onNavigate, onChangeStatus }: NextStopActionsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <StopActionButton
        isPrimary
        icon="near-me"
        label={t('rounds.stop.navigate')}
        aria-label={t('rounds.stop.navigateTo', { name })}
        disabled={!canNavigate}
        onPress={onNavigate}
      />
      <StopActionButton icon="check" label={t('rounds.stop.visited')} onPress={() => onChangeStatus('visited')} />
      <StopActionButton
        icon="debug-step-over"
        label={t('rounds.stop.skip')}
        onPress={() => onChangeStatus('skipped')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap, padding: SPACING.card, paddingTop: 0 },
  button: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.button,
    paddingHorizontal: 6,
    flexDirection: 'row',
    gap: 4,
  },
});
