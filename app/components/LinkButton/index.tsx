import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/config/theme';

export interface LinkButtonProps {
  label: string;
  color?: ColorName;
  onPress(): void;
}

export function LinkButton({ label, color = 'primary', onPress }: LinkButtonProps) {
  return (
    <Touchable hitSlop={13} onPress={onPress}>
      <AppText variant="label" weight="bold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
