import countryNames from '@/assets/countryNames.json';
import { normalizeSearchText, splitSearchTerms } from './search';
import type { Language } from './settings';

// Hermes has no Intl.DisplayNames. The generator stores each language's names in their alphabetical order.
const NAMES_BY_LANGUAGE: Record<Language, Record<string, string | undefined>> = countryNames;

export function getCountryName(countryCode: string, language: Language): string {
  return NAMES_BY_LANGUAGE[language][countryCode] ?? countryCode;
}

/** Matches `query` against the code and the name. `id` is the ISO 3166 code. */
export function searchCountries(query: string, language: Language): { id: string; name: string }[] {
  const terms = splitSearchTerms(query);
  return Object.keys(NAMES_BY_LANGUAGE[language])
    .map((id) => ({ id, name: getCountryName(id, language) }))
    .filter(({ id, name }) => terms.every((term) => normalizeSearchText(`${id} ${name}`).includes(term)));
}
