import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LAYOUT } from '@/config/layout';
import { RADII, type Tone, useColors } from '@/config/theme';
import { getInitials } from './getInitials';

const TONES: Tone[] = ['info', 'warning', 'success', 'primary'];

export function InitialsAvatar({ name, size = 44 }: { name: string; size?: number }) {
  const colors = useColors();
  const tone = TONES[Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0) % TONES.length];
  return (
    <View
      aria-hidden
      style={[
        LAYOUT.centered,
        { width: size, height: size, borderRadius: RADII.button, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <AppText weight="bold" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
