import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinMap } from '@/components/PinMap';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/config/theme';
import type { CustomerPin } from '@/domain/customer';
import { convertToMapPin, getFocusPoints } from './mapPins';

/** The top of a card that clips its corners. A press opens the pin editor. */
export function MiniMap({ pin, onPress }: { pin: CustomerPin; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <View>
      <Touchable aria-label={t('pinEditor.open')} onPress={onPress}>
        <PinMap
          pins={[convertToMapPin(pin, t('pinEditor.pin'))]}
          focusPoints={getFocusPoints(pin)}
          style={styles.map}
        />
      </Touchable>
      {pin.isApproximate && (
        <View style={styles.badge}>
          <StatusBadge tone="warning" icon="map-marker-radius-outline" label={t('pinEditor.approximate')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 112, borderRadius: 0 },
  badge: { position: 'absolute', top: SPACING.gap, left: SPACING.gap, pointerEvents: 'none' },
});
