import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/OptionSheet';
import { APPEARANCES, currencySchema, defaultVatSchema, LANGUAGES, type Settings } from '@/domain/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettings, useUpdateSettingsMutation } from '@/store/settingsApi';
import { CountrySheet } from './CountrySheet';
import { SettingSheet } from './SettingSheet';

export type PreferenceName = 'defaultVatPercent' | 'currency' | 'countryCode' | 'appearance' | 'language';

const APPEARANCE_ICONS = { system: 'theme-light-dark', light: 'white-balance-sunny', dark: 'weather-night' } as const;

/** The sheet that edits the setting `name`. */
export function PreferenceSheet({ name, onDismiss }: { name: PreferenceName; onDismiss(): void }) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();
  const settings = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const [saveChanges] = useAsyncAction((changes: Partial<Settings>) => updateSettings(changes).unwrap());

  switch (name) {
    case 'defaultVatPercent':
      return (
        <SettingSheet
          name={name}
          schema={defaultVatSchema}
          initialText={formatDecimalInput(settings.defaultVatPercent)}
          field={{ kind: 'decimal', label: t('settings.defaultVat'), hint: t('settings.defaultVatHint'), suffix: '%' }}
          onDismiss={onDismiss}
        />
      );
    case 'currency':
      return (
        <SettingSheet
          name={name}
          schema={currencySchema}
          initialText={settings.currency}
          field={{ kind: 'code', label: t('settings.currency'), hint: t('settings.currencyHint'), maxLength: 3 }}
          onDismiss={onDismiss}
        />
      );
    case 'countryCode':
      return (
        <CountrySheet
          selectedCode={settings.countryCode}
          onSelect={(countryCode) => saveChanges({ countryCode })}
          onDismiss={onDismiss}
        />
      );
    case 'appearance':
      return (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map((appearance) => ({
            label: t(`settings.appearances.${appearance}`),
            icon: APPEARANCE_ICONS[appearance],
            isSelected: appearance === settings.appearance,
            onPress: () => saveChanges({ appearance }),
          }))}
          onDismiss={onDismiss}
        />
      );
    case 'language':
      return (
        <OptionSheet
          title={t('settings.language')}
          options={(['system', ...LANGUAGES] as const).map((language) => ({
            label: t(`settings.languages.${language}`),
            isSelected: language === settings.language,
            onPress: () => saveChanges({ language }),
          }))}
          onDismiss={onDismiss}
        />
      );
  }
}
