import { StyleSheet, Text, View } from 'react-native';
import { FIXED_COLORS } from '@/config/theme';
import { FONTS } from '@/config/typography';
import type { MapMarker } from './location';

export const MARKER_SIZE = 30;

/** The appearance of a marker in every `PinMapView`. Android rasterizes it, which needs a fixed, uncollapsed view. */
export function MarkerBadge({ marker, onLayout }: { marker: MapMarker; onLayout?(): void }) {
  return (
    <View collapsable={false} onLayout={onLayout} style={[styles.badge, { backgroundColor: marker.color }]}>
      <Text allowFontScaling={false} style={[styles.number, { color: marker.numberColor }]}>
        {marker.number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: FIXED_COLORS.paper,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { fontFamily: FONTS.bold, fontSize: 12 },
});
