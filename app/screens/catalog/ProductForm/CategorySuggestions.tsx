import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { normalizeSearchText } from '@/domain/search';
import { useListCategoriesQuery } from '@/store/catalogApi';

const MAX_SUGGESTION_COUNT = 20;

interface CategorySuggestionsProps {
  supplierId: string;
  /** The content of the category field. */
  text: string;
  onSelect(category: string): void;
}

/** The supplier's categories that contain `text`; all of them once `text` is one of them. */
export function CategorySuggestions({ supplierId, text, onSelect }: CategorySuggestionsProps) {
  const { data: categories = [] } = useListCategoriesQuery(supplierId);
  const searchText = categories.includes(text) ? '' : normalizeSearchText(text.trim());
  const suggestions = categories.filter((category) => normalizeSearchText(category).includes(searchText));
  if (suggestions.length === 0) return null;
  return (
    <FilterChipRow>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((category) => (
        <FilterChip key={category} label={category} isSelected={category === text} onPress={() => onSelect(category)} />
      ))}
    </FilterChipRow>
  );
}
