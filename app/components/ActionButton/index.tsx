import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, SPACING, useColors } from '@/config/theme';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'card', foreground: 'text' },
  destructive: { background: 'card', foreground: 'error' },
} as const;

export interface ActionButtonProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isBusy,
  isDisabled,
  style,
  onPress,
}: ActionButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator size={18} color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <AppText weight="bold" color={foreground} style={[LAYOUT.shrink, styles.label]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.page,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
  },
  label: { fontSize: 16, textAlign: 'center' },
});
