import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { type Formatter, getFormatter } from '@/domain/formatter';
import type { LocaleProvider } from '@/platform/device';

// Reading the locale takes three synchronous native calls, and every list row uses this hook.
const getCountryCode = weakMapMemoize((localeProvider: LocaleProvider) => localeProvider.getDeviceLocale().countryCode);

export function useFormatter(): Formatter {
  const { language } = useTranslation().i18n;
  const { localeProvider } = useAdapters();
  return getFormatter(`${language}-${getCountryCode(localeProvider)}`);
}
