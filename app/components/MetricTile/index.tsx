import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING, useColors } from '@/config/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

interface MetricTileProps {
  label: string;
  value: string;
  icon: IconName;
  isSelected?: boolean;
  onPress?(): void;
}

export function MetricTile({ label, value, icon, isSelected, onPress }: MetricTileProps) {
  const colors = useColors();
  const isNarrow = useIsNarrowWindow();
  const style = [
    styles.tile,
    isNarrow && styles.narrowTile,
    { backgroundColor: isSelected ? colors.primaryTint : colors.card },
  ];
  const content = (
    <>
      <View style={styles.heading}>
        <Icon name={icon} size={14} color="primary" />
        <AppText variant="caption" color="secondaryText" style={LAYOUT.shrink}>
          {label}
        </AppText>
      </View>
      <AppText variant="largeAmount" style={styles.value}>
        {value}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** Wraps to one tile a row when an amount needs the width. */
export function MetricTileRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%', borderRadius: RADII.card, padding: SPACING.card, gap: 2 },
  narrowTile: { minWidth: '40%' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { fontSize: 20 },
});
