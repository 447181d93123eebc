import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/NoticeBanner';
import type { Tone } from '@/config/theme';
import { countrySchema } from '@/domain/towns';
import { SettingSheet } from '@/screens/settings/SettingsMenu/SettingSheet';
import { useSettings } from '@/store/settingsApi';

/** The result of a town lookup, with a link that changes the country which is searched. */
export function CountryNotice({ message, tone }: { message: string; tone: Tone }) {
  const { t } = useTranslation();
  const { countryCode } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <NoticeBanner
        tone={tone}
        icon="map-search-outline"
        message={message}
        action={{ label: t('pinEditor.country.change'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <SettingSheet
          name="countryCode"
          schema={countrySchema}
          initialText={countryCode}
          field={{ label: t('pinEditor.country.label'), hint: t('pinEditor.country.hint'), kind: 'code' }}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
