import { Text, View } from 'react-native';
import type { PinMapViewProps } from '@/platform/location';

/** `fireEvent(screen.getByTestId('pin-map'), 'placePin', { lat, lon })` simulates a tap on the map. */
export function PinMapView({ markers, ...props }: PinMapViewProps) {
  return (
    <View testID="pin-map" {...props}>
      {markers.map(({ id, label, number }) => (
        <Text key={id} testID="map-pin" aria-label={label}>
          {number}
        </Text>
      ))}
    </View>
  );
}
