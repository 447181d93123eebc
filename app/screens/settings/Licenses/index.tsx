import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '@/assets/licenses.json';
import { AppText } from '@/components/AppText';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { CardRow } from '@/components/CardRow';
import { Icon } from '@/components/Icon';
import { CardList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';

export function LicensesScreen() {
  const { t } = useTranslation();
  const [selectedEntry, setSelectedEntry] = useState<(typeof licenses)[number]>();
  return (
    <Screen>
      <TitleBar title={t('settings.about.licenses')} />
      <CardList
        items={licenses}
        renderItem={(entry) => (
          <CardRow
            title={entry.id}
            subtitle={entry.license}
            trailing={<Icon name="chevron-right" color="secondaryText" />}
            onPress={() => setSelectedEntry(entry)}
          />
        )}
      />
      {selectedEntry && (
        <BottomSheetModal title={selectedEntry.id} onDismiss={() => setSelectedEntry(undefined)}>
          <AppText variant="footnote" selectable>
            {selectedEntry.text}
          </AppText>
        </BottomSheetModal>
      )}
    </Screen>
  );
}
