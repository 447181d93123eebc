import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Coordinates } from '@/domain/distance';
import { MarkerBadge } from '@/platform/MarkerBadge';
import type { MapMarker, PinMapViewProps } from '@/platform/location';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [12, 10];

type PlacementHandler = (event: { nativeEvent: { coordinate: LatLng } }) => void;

function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function BadgeMarker({ marker, onDragEnd }: { marker: MapMarker; onDragEnd?: PlacementHandler }) {
  // While it tracks view changes, the map rasterizes the badge on every frame.
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={convertToLatLng(marker)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isLaidOut}
      draggable={onDragEnd !== undefined}
      onDragEnd={onDragEnd}
    >
      <MarkerBadge marker={marker} onLayout={() => setIsLaidOut(true)} />
    </Marker>
  );
}

export function PinMapView({ markers, route, routeColor, region, isInteractive, isDark, onPlacePin }: PinMapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { lat, lon, latSpan, lonSpan } = region;
  const nativeRegion = useMemo(
    () => ({ latitude: lat, longitude: lon, latitudeDelta: latSpan, longitudeDelta: lonSpan }),
    [lat, lon, latSpan, lonSpan]
  );
  // The map ignores camera commands until it is ready.
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(nativeRegion);
  }, [isReady, nativeRegion]);

  const placePin: PlacementHandler | undefined =
    onPlacePin &&
    (({ nativeEvent: { coordinate } }) => onPlacePin({ lat: coordinate.latitude, lon: coordinate.longitude }));

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={nativeRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      // A tap on the marker itself must not turn an approximate pin into an exact one.
      onPress={(event) => event.nativeEvent.action !== 'marker-press' && placePin?.(event)}
      // A tap on a shop's own symbol arrives here and not at onPress.
      onPoiClick={placePin}
    >
      {route.length > 1 && (
        <Polyline
          coordinates={route.map(convertToLatLng)}
          strokeColor={routeColor}
          strokeWidth={3}
          // With the default round cap, Android draws dots.
          lineCap="butt"
          lineDashPattern={DASH_PATTERN}
        />
      )}
      {markers.map((marker) => (
        // A rasterized badge is redrawn only by remounting it.
        <BadgeMarker key={`${marker.id}:${marker.number}:${marker.color}`} marker={marker} onDragEnd={placePin} />
      ))}
    </MapView>
  );
}
