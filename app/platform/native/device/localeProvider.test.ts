import { localeProvider } from './localeProvider';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'CH',
  getCurrencies: () => ['CHF', 'EUR'],
  getLocales: () => [
    { languageCode: 'de', languageTag: 'de-CH' },
    { languageCode: 'it', languageTag: 'it-IT' },
  ],
}));

test('reports the languages in order of preference, the country and the first currency', () => {
  expect(localeProvider.getDeviceLocale()).toEqual({
    languageCodes: ['de', 'it'],
    countryCode: 'CH',
    currencyCode: 'CHF',
  });
});
