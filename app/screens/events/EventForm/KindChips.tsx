import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { getKindAppearance } from '@/components/EventKindIcon';
import { FilterChip, FilterChipGroup, FilterChipRow } from '@/components/FilterChipRow';
import { NoticeBanner } from '@/components/NoticeBanner';
import { SIZES } from '@/config/theme';
import { useEventKindName } from '@/hooks/useEventKindName';
import { useListEventKindsQuery } from '@/store/eventApi';
import { EventKindSheet } from '../shared/EventKindSheet';

export function KindChips({ value, onChange }: { value: string; onChange(kindId: string): void }) {
  const { t } = useTranslation();
  const getKindName = useEventKindName();
  const { data: kinds = [], error, refetch } = useListEventKindsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The kind that the form opened with comes first, so that it is visible without scrolling.
  const [initialKindId] = useState(value);
  const sortedKinds = [
    ...kinds.filter(({ id }) => id === initialKindId),
    ...kinds.filter(({ id }) => id !== initialKindId),
  ];
  // A row that is cut off at a tablet's content column would not look scrollable.
  const ChipContainer = useWindowDimensions().width > SIZES.readableWidth ? FilterChipGroup : FilterChipRow;

  if (error) {
    return (
      <NoticeBanner
        tone="error"
        message={t('eventKinds.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <>
      <ChipContainer>
        {sortedKinds.map((kind) => (
          <FilterChip
            key={kind.id}
            label={getKindName(kind)}
            icon={getKindAppearance(kind).icon}
            isSelected={kind.id === value}
            onPress={() => onChange(kind.id)}
          />
        ))}
        <FilterChip icon="plus" label={t('eventKinds.new')} onPress={() => setIsSheetOpen(true)} />
      </ChipContainer>
      {isSheetOpen && <EventKindSheet onSaved={onChange} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
