import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { RADII, SIZES, useColors } from '@/config/theme';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, filled box and message that every field shares. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  isFocused,
  children,
}: FieldFrameProps & { isFocused?: boolean; children: ReactNode }) {
  const colors = useColors();
  const restingBorderColor = isFocused ? colors.primary : colors.card;
  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <View
        style={[styles.box, { backgroundColor: colors.card, borderColor: error ? colors.error : restingBorderColor }]}
      >
        {children}
      </View>
      {error || hint ? (
        <AppText variant="caption" color={error ? 'error' : 'secondaryText'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: SIZES.field,
    borderRadius: RADII.field,
    borderWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
