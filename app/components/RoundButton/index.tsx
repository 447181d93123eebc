import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { type ColorName, RADII, SIZES, useColors } from '@/config/theme';

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  size?: number;
  iconSize?: number;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  onPress(): void;
}

export function RoundButton({
  icon,
  label,
  size = 36,
  iconSize = 20,
  color = 'text',
  background = 'card',
  isDisabled,
  onPress,
}: RoundButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
      onPress={onPress}
      style={[
        LAYOUT.centered,
        { width: size, height: size, borderRadius: RADII.pill, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
