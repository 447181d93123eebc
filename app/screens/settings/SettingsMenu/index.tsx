import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TitleBar } from '@/components/TitleBar';
import { currencySchema, defaultVatSchema } from '@/domain/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettings } from '@/store/settingsApi';
import { useListSuppliersQuery } from '@/store/supplierApi';
import { AgentCard } from './AgentCard';
import { SettingSheet } from './SettingSheet';

export function SettingsMenuScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent, formatDecimalInput } = useFormatter();
  const settings = useSettings();
  const { data: suppliers } = useListSuppliersQuery();
  const [openSheet, setOpenSheet] = useState<'vat' | 'currency' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      <TitleBar variant="tab" title={t('tabs.Settings')} />
      <ScrollBody>
        <AgentCard agentName={settings.agentName} onPress={() => navigation.navigate('AgentForm')} />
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
            icon="percent-outline"
            label={t('settings.defaultVat')}
            value={formatPercent(settings.defaultVatPercent)}
            onPress={() => setOpenSheet('vat')}
          />
          <GroupRow
            hasIconTile
            icon="cash-multiple"
            label={t('settings.currency')}
            value={settings.currency}
            onPress={() => setOpenSheet('currency')}
          />
        </RowGroup>
      </ScrollBody>
      {openSheet === 'vat' && (
        <SettingSheet
          name="defaultVatPercent"
          schema={defaultVatSchema}
          initialText={formatDecimalInput(settings.defaultVatPercent)}
          field={{ kind: 'decimal', label: t('settings.defaultVat'), hint: t('settings.defaultVatHint'), suffix: '%' }}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <SettingSheet
          name="currency"
          schema={currencySchema}
          initialText={settings.currency}
          field={{ kind: 'code', label: t('settings.currency'), hint: t('settings.currencyHint'), maxLength: 3 }}
          onDismiss={closeSheet}
        />
      )}
    </Screen>
  );
}
