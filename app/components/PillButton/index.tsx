import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, useColors } from '@/config/theme';

interface PillButtonProps {
  label: string;
  icon: IconName;
  accessibilityLabel?: string;
  isTinted?: boolean;
  onPress(): void;
}

export function PillButton({ label, icon, accessibilityLabel, isTinted, onPress }: PillButtonProps) {
  const colors = useColors();
  const foreground = isTinted ? 'primary' : 'onPrimary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={4}
      onPress={onPress}
      style={[styles.pill, { backgroundColor: isTinted ? colors.primaryTint : colors.primary }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="footnote" weight="bold" color={foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    borderRadius: RADII.pill,
    paddingLeft: 11,
    paddingRight: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
});
