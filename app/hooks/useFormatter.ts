import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { type Formatter, getFormatter } from '@/domain/formatter';

export function useFormatter(): Formatter {
  const { language } = useTranslation().i18n;
  const { localeProvider } = useAdapters();
  return useMemo(
    () => getFormatter(`${language}-${localeProvider.getDeviceLocale().countryCode}`),
    [language, localeProvider]
  );
}
