import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { LAYOUT } from '@/config/layout';
import { RADII, type Tone, useColors } from '@/config/theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 44, isRound }: IconTileProps) {
  const colors = useColors();
  const borderRadius = isRound ? RADII.pill : RADII.button;
  return (
    <View
      style={[LAYOUT.centered, { width: size, height: size, borderRadius, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}
