import { type MouseEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '@/domain/distance';
import type { MapRegion } from '@/domain/mapRegion';
import { MARKER_SIZE, MarkerBadge } from '@/platform/MarkerBadge';
import type { PinMapViewProps } from '@/platform/location';

const GRID_STEP = 36;
const LIGHT_COLORS = { ground: '#E9EDE7', line: '#FFFFFF' };
const DARK_COLORS = { ground: '#1D2226', line: '#2E353B' };

/** An equirectangular projection that fits `region` into `width` × `height` pixels. */
function createProjection(region: MapRegion, width: number, height: number) {
  const lonFactor = Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerLat = Math.min(height / region.latSpan, width / (region.lonSpan * lonFactor));
  const pixelsPerLon = pixelsPerLat * lonFactor;
  return {
    projectPoint: ({ lat, lon }: Coordinates) => ({
      x: width / 2 + (lon - region.lon) * pixelsPerLon,
      y: height / 2 - (lat - region.lat) * pixelsPerLat,
    }),
    unprojectPoint: (x: number, y: number): Coordinates => ({
      lat: Math.max(-90, Math.min(90, region.lat - (y - height / 2) / pixelsPerLat)),
      lon: Math.max(-180, Math.min(180, region.lon + (x - width / 2) / pixelsPerLon)),
    }),
  };
}

/** A plain grid with projected pins. It neither pans nor zooms. */
export function PinMapView({ markers, route, routeColor, region, isDark, onPlacePin }: PinMapViewProps) {
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const { projectPoint, unprojectPoint } = createProjection(region, width, height);
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const gridPath = Array.from({ length: Math.ceil(Math.max(width, height) / GRID_STEP) }, (_, index) => {
    const offset = (index + 0.5) * GRID_STEP;
    return `M${offset} 0V${height}M0 ${offset}H${width}`;
  }).join('');
  const routePoints = route.map(projectPoint).map(({ x, y }) => `${x},${y}`);

  function placePin({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPlacePin?.(unprojectPoint(clientX - left, clientY - top));
  }

  return (
    <View
      testID="pin-map"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <svg width="100%" height="100%" aria-hidden onClick={placePin}>
        <path d={gridPath} stroke={colors.line} strokeWidth={1.5} />
        <polyline points={routePoints.join(' ')} fill="none" stroke={routeColor} strokeWidth={3} strokeDasharray={6} />
      </svg>
      {markers.map((marker) => {
        const { x, y } = projectPoint(marker);
        return (
          <View
            key={marker.id}
            testID="map-pin"
            role="img"
            aria-label={marker.label}
            style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]}
          >
            <MarkerBadge marker={marker} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', pointerEvents: 'none' } });
