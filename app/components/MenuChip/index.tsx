import { useState } from 'react';
import { FilterChip } from '@/components/FilterChipRow';
import { OptionSheet, type SheetOption } from '@/components/OptionSheet';

interface MenuChipProps {
  title: string;
  /** Defaults to `title`. */
  sheetTitle?: string;
  /** Shown in place of `title` while the filter is active. */
  activeLabel?: string;
  options: (SheetOption | false)[];
}

/** A filter chip that opens its choices in a sheet. */
export function MenuChip({ title, sheetTitle = title, activeLabel, options }: MenuChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        hasMenu
        label={activeLabel ?? title}
        isSelected={activeLabel !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={sheetTitle} options={options} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
