import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { StyleProp, TextStyle } from 'react-native';
import { type ColorName, useColors } from '@/config/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control that holds the icon carries the label. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps) {
  const colors = useColors();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
