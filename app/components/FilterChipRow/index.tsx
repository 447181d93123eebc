import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SIZES, SPACING, useColors } from '@/config/theme';

const CHIP_HIT_SLOP = (SIZES.touchTarget - SIZES.chip) / 2;

interface FilterChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows that the chip opens a list of choices. */
  hasMenu?: boolean;
  onPress(): void;
}

export function FilterChip({ label, icon, isSelected, hasMenu, onPress }: FilterChipProps) {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const isToggle = isSelected !== undefined && !hasMenu;
  return (
    <Touchable
      role={isToggle ? 'radio' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      hitSlop={CHIP_HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.card }]}
    >
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText
        variant="footnote"
        weight={isSelected ? 'bold' : 'regular'}
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={16} color={foreground} />}
    </Touchable>
  );
}

/** Sits inside the page margin, and scrolls its chips to the edges of the screen. */
export function FilterChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Wraps its chips to further lines, so that every active filter is in view. */
export function FilterChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.chip,
    borderRadius: RADII.pill,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { maxWidth: 220 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: 2 * CHIP_HIT_SLOP },
  // The vertical padding keeps each chip's hitSlop inside the scroll view, which clips touches.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page, marginVertical: -CHIP_HIT_SLOP },
  rowContent: { paddingHorizontal: SPACING.page, paddingVertical: CHIP_HIT_SLOP, gap: SPACING.gap },
});
