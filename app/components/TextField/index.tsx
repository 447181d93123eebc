import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldFrame, type FieldFrameProps } from '@/components/FieldFrame';
import { SIZES, useColors } from '@/config/theme';
import { FONTS, MAX_FONT_SCALE } from '@/config/typography';

const INPUT_PRESETS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  multiline: { multiline: true, textAlignVertical: 'top' },
  /** Starts one line high, and grows with its text. */
  growing: { multiline: true },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  /** Selects the keyboard and the autocorrection. */
  kind?: keyof typeof INPUT_PRESETS;
  /** A unit shown after the text. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  kind = 'text',
  suffix,
  leading,
  trailing,
  isLarge,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style} isFocused={isFocused}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...INPUT_PRESETS[kind]}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          kind === 'multiline' && styles.multiline,
          kind === 'growing' && styles.growing,
          isLarge && styles.large,
          leading !== undefined && styles.centered,
          { color: colors.text },
        ]}
      />
      {suffix ? (
        <AppText color="secondaryText" style={styles.suffix}>
          {suffix}
        </AppText>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.field - 4,
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
  multiline: { minHeight: 84, paddingTop: 10, paddingBottom: 10 },
  growing: { maxHeight: 160, paddingTop: 11, paddingBottom: 11 },
  large: { fontFamily: FONTS.bold, fontSize: 22 },
  centered: { textAlign: 'center', paddingHorizontal: 0 },
  suffix: { paddingRight: 10 },
});
