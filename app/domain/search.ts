const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

// Letters and punctuation that Unicode decomposition leaves unchanged.
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

/** Lower-cases `text` and removes its accents. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character]);
}

/**
 * Builds a stored `search_text`, which is also the sort key. The two-space separator sorts before any continuation of
 * the first field, so rows are in the order of that field.
 */
export function buildSearchText(fields: (string | null)[]): string {
  return normalizeSearchText(fields.filter(Boolean).join('  '));
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
