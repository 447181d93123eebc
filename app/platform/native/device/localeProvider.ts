import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import type { LocaleProvider } from '@/platform/device';

export const localeProvider: LocaleProvider = {
  getDeviceLocale: () => ({
    languageCodes: getLocales().map((locale) => locale.languageCode),
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0],
  }),
};
