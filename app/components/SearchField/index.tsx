import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, SPACING, useColors } from '@/config/theme';
import { FONTS, MAX_FONT_SCALE } from '@/config/typography';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChange(value: string): void;
  /** Called on Enter, which then keeps the focus and selects the text, so that the next scanned code replaces it. */
  onSubmit?(value: string): void;
}

export function SearchField({ value, placeholder, onChange, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  function submitText(text: string) {
    setSelection({ start: 0, end: text.length });
    onSubmit?.(text);
  }

  function changeText(text: string) {
    setSelection(undefined);
    onChange(text);
  }

  return (
    <View style={[LAYOUT.row, styles.field, { backgroundColor: colors.card }]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={!onSubmit}
        selection={value ? selection : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={changeText}
        onSelectionChange={() => setSelection(undefined)}
        onSubmitEditing={onSubmit && ((event) => submitText(event.nativeEvent.text))}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <RoundButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="secondaryText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADII.button, paddingLeft: SPACING.card, paddingRight: 4 },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.search, padding: 0, fontFamily: FONTS.regular, fontSize: 15 },
});
