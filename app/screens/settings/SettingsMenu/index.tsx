import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { BackupNotice } from '@/components/BackupNotice';
import { Icon, type IconName } from '@/components/Icon';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import { getCountryName } from '@/domain/countries';
import type { Language } from '@/domain/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { useListEventKindsQuery } from '@/store/eventApi';
import { useSettings } from '@/store/settingsApi';
import { useListSuppliersQuery } from '@/store/supplierApi';
import { AgentCard } from './AgentCard';
import { DataRows } from './DataRows';
import { type PreferenceName, PreferenceSheet } from './PreferenceSheet';

export function SettingsMenuScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();
  const { agentName, defaultVatPercent, currency, countryCode, appearance, language } = useSettings();
  const { data: suppliers } = useListSuppliersQuery();
  const { data: eventKinds } = useListEventKindsQuery();
  const [editedName, setEditedName] = useState<PreferenceName | null>(null);
  const countryName = getCountryName(countryCode, i18n.language as Language);

  const renderPreference = (name: PreferenceName, icon: IconName, label: string, value: string) => (
    <GroupRow hasIconTile icon={icon} label={label} value={value} onPress={() => setEditedName(name)} />
  );

  return (
    <Screen>
      <TitleBar variant="tab" title={t('tabs.Settings')} />
      <ScrollBody>
        <BackupNotice />
        <AgentCard agentName={agentName} onPress={() => navigation.navigate('AgentForm')} />
        <RowGroup>
          <GroupRow
            hasIconTile
            icon="factory"
            label={t('suppliers.title')}
            value={suppliers?.length.toString()}
            onPress={() => navigation.navigate('SupplierList')}
          />
          <GroupRow
            hasIconTile
            icon="tag-multiple-outline"
            label={t('settings.eventKinds')}
            value={eventKinds?.length.toString()}
            onPress={() => navigation.navigate('EventKinds')}
          />
          {renderPreference(
            'defaultVatPercent',
            'percent-outline',
            t('settings.defaultVat'),
            formatPercent(defaultVatPercent)
          )}
          {renderPreference('currency', 'cash-multiple', t('settings.currency'), currency)}
          {renderPreference('countryCode', 'earth', t('settings.country'), countryName)}
        </RowGroup>
        <DataRows />
        <RowGroup>
          {renderPreference(
            'appearance',
            'theme-light-dark',
            t('settings.appearance'),
            t(`settings.appearances.${appearance}`)
          )}
          {renderPreference('language', 'translate', t('settings.language'), t(`settings.languages.${language}`))}
          <GroupRow
            hasIconTile
            icon="information-outline"
            label={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <View style={[LAYOUT.row, LAYOUT.centered]}>
          <Icon name="shield-lock-outline" size={14} color="secondaryText" />
          <AppText variant="caption" color="secondaryText" style={LAYOUT.shrink}>
            {t('settings.privacyNote')}
          </AppText>
        </View>
      </ScrollBody>
      {editedName && <PreferenceSheet name={editedName} onDismiss={() => setEditedName(null)} />}
    </Screen>
  );
}
