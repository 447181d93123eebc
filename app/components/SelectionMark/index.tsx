import { Icon } from '@/components/Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isSelected ? 'primary' : 'secondaryText'}
    />
  );
}
