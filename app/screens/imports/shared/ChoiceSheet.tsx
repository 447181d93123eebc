import { View } from 'react-native';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { CardRow } from '@/components/CardRow';
import { Icon } from '@/components/Icon';
import { LAYOUT } from '@/config/layout';

interface ChoiceSheetProps<Value> {
  title: string;
  options: { value: Value; title: string; subtitle?: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
  onDismiss(): void;
}

/** A single choice whose options show a sample from the file. */
export function ChoiceSheet<Value>({ title, options, selectedValue, onSelect, onDismiss }: ChoiceSheetProps<Value>) {
  return (
    <BottomSheetModal title={title} onDismiss={onDismiss}>
      <View style={LAYOUT.stack}>
        {options.map(({ value, ...texts }, index) => (
          <CardRow
            key={index}
            {...texts}
            trailing={value === selectedValue && <Icon name="check-circle" color="primary" />}
            onPress={() => {
              onDismiss();
              onSelect(value);
            }}
          />
        ))}
      </View>
    </BottomSheetModal>
  );
}
