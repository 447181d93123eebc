import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RADII, SPACING, type Tone, useColors } from '@/config/theme';
import { useFormatter } from '@/hooks/useFormatter';

interface CountTileProps {
  label: string;
  count: number;
  /** Applies while `count` is above zero. */
  tone: Tone;
}

function CountTile({ label, count, tone }: CountTileProps) {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  const foreground = count === 0 ? 'neutral' : tone;
  return (
    <View
      accessible
      role="status"
      aria-label={`${label}: ${formatNumber(count)}`}
      style={[styles.tile, { backgroundColor: count === 0 ? colors.card : colors[`${tone}Tint`] }]}
    >
      <AppText variant="largeAmount" color={foreground}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="caption" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

export function CountTileRow({ tiles }: { tiles: CountTileProps[] }) {
  return (
    <View style={styles.row}>
      {tiles.map((tile) => (
        <CountTile key={tile.label} {...tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
});
