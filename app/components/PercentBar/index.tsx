import { StyleSheet, View } from 'react-native';
import { RADII, useColors } from '@/config/theme';

/** Decorative: the text beside the bar states `percent`. */
export function PercentBar({ percent }: { percent: number }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View style={[styles.bar, { width: `${Math.min(percent, 100)}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.pill } });
