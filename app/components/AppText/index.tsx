import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { type ColorName, useColors } from '@/config/theme';
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/config/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: 'regular' | 'medium' | 'bold';
  color?: ColorName;
}

export function AppText({ variant = 'body', weight, color = 'text', style, children, ...textProps }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], weight && { fontFamily: FONTS[weight] }, { color: colors[color] }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
