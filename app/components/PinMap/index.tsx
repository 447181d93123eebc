import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING, type Tone, useColors } from '@/config/theme';
import { useAdapters } from '@/context/AdaptersContext';
import type { Coordinates } from '@/domain/distance';
import { calculateMapRegion } from '@/domain/mapRegion';

export interface MapPin extends Coordinates {
  id: string;
  /** Read by screen readers. */
  label: string;
  number?: number;
  tone?: Tone;
}

interface PinMapProps {
  pins: MapPin[];
  /** Joins the pins, in sequence, with a dashed line. */
  hasRoute?: boolean;
  /** The points that the map is fitted to. Defaults to `pins`. */
  focusPoints?: Coordinates[];
  /** Enables panning and zooming. Leave it off inside a scrolling list, whose gestures the map would capture. */
  isInteractive?: boolean;
  /** Must give the map its height. */
  style: StyleProp<ViewStyle>;
  onPlacePin?(coordinates: Coordinates): void;
}

/** A map of `pins`, or a notice in a build without a Maps key. */
export function PinMap({ pins, hasRoute, focusPoints = pins, isInteractive = false, style, onPlacePin }: PinMapProps) {
  const { t } = useTranslation();
  const { PinMapView } = useAdapters();
  const colors = useColors();
  const { dark: isDark } = useTheme();
  const markers = pins.map(({ tone = 'primary', ...pin }) => ({
    ...pin,
    color: colors[tone],
    numberColor: colors.background,
  }));

  return (
    <View style={[styles.frame, !isInteractive && styles.inert, { backgroundColor: colors.neutralTint }, style]}>
      {PinMapView ? (
        <PinMapView
          markers={markers}
          route={hasRoute ? pins : []}
          routeColor={colors.primary}
          region={calculateMapRegion(focusPoints)}
          isInteractive={isInteractive}
          isDark={isDark}
          onPlacePin={onPlacePin}
        />
      ) : (
        <View style={[LAYOUT.fill, LAYOUT.centered, styles.notice]}>
          <Icon name="map-outline" size={28} color="neutral" />
          <AppText variant="footnote" color="neutral" style={LAYOUT.centeredText}>
            {t('location.noMap')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  notice: { padding: SPACING.card, gap: 4 },
});
