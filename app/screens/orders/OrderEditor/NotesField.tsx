import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { FieldFrame } from '@/components/FieldFrame';
import { LAYOUT } from '@/config/layout';
import { useColors } from '@/config/theme';
import { FONTS, MAX_FONT_SCALE } from '@/config/typography';

/** Starts one line high, unlike the multiline `TextField`, and grows with its text. */
export function NotesField({ value, onChange }: { value: string; onChange(value: string): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={t('fields.notes')} isFocused={isFocused} style={LAYOUT.fill}>
      <TextInput
        multiline
        aria-label={t('fields.notes')}
        value={value}
        numberOfLines={value ? undefined : 1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 160,
    paddingHorizontal: 10,
    paddingTop: 11,
    paddingBottom: 11,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
});
