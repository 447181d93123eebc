import { CardRow } from '@/components/CardRow';
import { Icon } from '@/components/Icon';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps) {
  return (
    <CardRow
      title={label}
      isChecked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={22}
          color={isChecked ? 'primary' : 'secondaryText'}
        />
      }
      onPress={() => onChange(!isChecked)}
    />
  );
}
