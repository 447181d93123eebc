import { BottomSheetModal } from '@/components/BottomSheetModal';
import type { IconName } from '@/components/Icon';
import { GroupRow, RowGroup } from '@/components/RowGroup';

export interface SheetOption {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

interface OptionSheetProps {
  title: string;
  /** `false` entries are skipped. */
  options: (SheetOption | false)[];
  onDismiss(): void;
}

/** A menu of actions or a single choice. Pressing an option also dismisses the sheet. */
export function OptionSheet({ title, options, onDismiss }: OptionSheetProps) {
  return (
    <BottomSheetModal title={title} onDismiss={onDismiss}>
      <RowGroup>
        {options.map(
          (option, index) =>
            option && (
              <GroupRow
                key={index}
                label={option.label}
                icon={option.icon}
                color={getOptionColor(option)}
                trailingIcon={option.isSelected ? 'check' : null}
                onPress={() => {
                  onDismiss();
                  option.onPress();
                }}
              />
            )
        )}
      </RowGroup>
    </BottomSheetModal>
  );
}

function getOptionColor({ isDestructive, isSelected }: SheetOption) {
  if (isDestructive) return 'error';
  return isSelected ? 'primary' : 'text';
}
