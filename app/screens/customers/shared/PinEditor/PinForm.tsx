import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { FormScrollView } from '@/components/FormScrollView';
import { PinMap } from '@/components/PinMap';
import { TextField } from '@/components/TextField';
import { LAYOUT } from '@/config/layout';
import { useAdapters } from '@/context/AdaptersContext';
import { formatCoordinates, parseCoordinates } from '@/domain/coordinateText';
import type { CustomerPin } from '@/domain/customer';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePositionPin } from '@/hooks/usePositionPin';
import { convertToMapPin, getFocusPoints } from '../mapPins';

export interface PinFormProps {
  initialPin: CustomerPin | null;
  notice?: ReactNode;
  submitLabel: string;
  /** Called whenever the agent moves the pin or edits its coordinates. */
  onEdit(): void;
  onSubmit(pin: CustomerPin): Promise<void> | void;
}

/** Sets a pin from the map, the device's position, or typed coordinates. The last two need no map. */
export function PinForm({ initialPin, notice, submitLabel, onEdit, onSubmit }: PinFormProps) {
  const { t } = useTranslation();
  const { PinMapView } = useAdapters();
  const requestPositionPin = usePositionPin();
  // `pin` is null while `text` is not a pair of coordinates.
  const [{ pin, text }, setInput] = useState({
    pin: initialPin,
    text: initialPin ? formatCoordinates(initialPin) : '',
  });
  // A tap on the map keeps the map where the agent has moved it.
  const [focusedPin, setFocusedPin] = useState(initialPin);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  function changeInput(newPin: CustomerPin | null, newText: string) {
    setInput({ pin: newPin, text: newText });
    setIsErrorVisible(false);
    onEdit();
  }

  function changeText(newText: string) {
    const coordinates = parseCoordinates(newText);
    const typedPin = coordinates && { ...coordinates, isApproximate: false };
    changeInput(typedPin, newText);
    if (typedPin) setFocusedPin(typedPin);
  }

  const [moveToPosition, isFindingPosition] = useAsyncAction(async () => {
    const positionPin = await requestPositionPin();
    if (!positionPin) return;
    changeInput(positionPin, formatCoordinates(positionPin));
    setFocusedPin(positionPin);
  });

  const [submitPin, isSubmitting] = useAsyncAction(async () => (pin ? onSubmit(pin) : setIsErrorVisible(true)));

  const instruction = t(PinMapView ? 'pinEditor.mapHint' : 'pinEditor.textHint');

  return (
    <>
      <FormScrollView contentContainerStyle={[LAYOUT.scrollContent, styles.growing]}>
        {notice}
        <View style={[styles.mapArea, PinMapView && styles.growing]}>
          <PinMap
            isInteractive
            pins={pin ? [convertToMapPin(pin, t('pinEditor.pin'))] : []}
            focusPoints={getFocusPoints(focusedPin)}
            style={StyleSheet.absoluteFill}
            onPlacePin={(point) => changeInput({ ...point, isApproximate: false }, formatCoordinates(point))}
          />
        </View>
        <TextField
          kind="code"
          label={t('pinEditor.coordinates')}
          placeholder={t('pinEditor.coordinatesPlaceholder')}
          value={text}
          hint={pin?.isApproximate ? `${t('pinEditor.approximateHint')} ${instruction}` : instruction}
          error={isErrorVisible ? t('pinEditor.invalidCoordinates') : undefined}
          onChangeText={changeText}
        />
      </FormScrollView>
      <ActionFooter
        secondary={{
          icon: 'crosshairs-gps',
          label: t('location.useMyPosition'),
          isBusy: isFindingPosition,
          onPress: moveToPosition,
        }}
        primary={{ label: submitLabel, isBusy: isSubmitting, onPress: submitPin }}
      />
    </>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 }, mapArea: { minHeight: 120 } });
