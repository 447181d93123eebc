import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { RADII, useColors } from '@/config/theme';
import type { CustomerPin } from '@/domain/customer';
import { MiniMap } from '../shared/MiniMap';
import { PinSheet } from './PinSheet';

interface PinFieldProps {
  pin: CustomerPin | null;
  /** The current text of the city field. */
  city: string;
  onChange(pin: CustomerPin | null): void;
}

export function PinField({ pin, city, onChange }: PinFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [editorMode, setEditorMode] = useState<'locate' | 'manual' | null>(null);
  const [isCityRequired, setIsCityRequired] = useState(false);
  const openManualEditor = () => setEditorMode('manual');

  return (
    <View style={styles.field}>
      <AppText variant="caption" color="secondaryText">
        {t('pinEditor.title')}
      </AppText>
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {pin && <MiniMap pin={pin} onPress={openManualEditor} />}
        <RowGroup>
          <GroupRow
            icon="map-search-outline"
            color="primary"
            label={t('pinEditor.locate')}
            onPress={() => (city ? setEditorMode('locate') : setIsCityRequired(true))}
          />
          <GroupRow
            icon="map-marker-outline"
            label={t(pin ? 'pinEditor.move' : 'pinEditor.placeByHand')}
            onPress={openManualEditor}
          />
          {pin && (
            <GroupRow
              icon="map-marker-off-outline"
              label={t('pinEditor.remove')}
              trailingIcon={null}
              onPress={() => onChange(null)}
            />
          )}
        </RowGroup>
      </View>
      {isCityRequired && !city && (
        <AppText role="alert" variant="caption" color="error">
          {t('pinEditor.cityRequired')}
        </AppText>
      )}
      {editorMode && (
        <PinSheet
          city={editorMode === 'locate' ? city : null}
          initialPin={pin}
          onSelect={onChange}
          onDismiss={() => setEditorMode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, card: { borderRadius: RADII.card, overflow: 'hidden' } });
