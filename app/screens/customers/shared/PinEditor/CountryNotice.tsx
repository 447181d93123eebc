import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/NoticeBanner';
import type { Tone } from '@/config/theme';
import { PreferenceSheet } from '@/screens/settings/SettingsMenu/PreferenceSheet';

/** The result of a town lookup, with a link that changes the country which is searched. */
export function CountryNotice({ message, tone }: { message: string; tone: Tone }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <NoticeBanner
        tone={tone}
        icon="map-search-outline"
        message={message}
        action={{ label: t('pinEditor.changeCountry'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <PreferenceSheet name="countryCode" onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
