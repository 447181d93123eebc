import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { EventKindIcon } from '@/components/EventKindIcon';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import type { EventKind } from '@/domain/eventKind';
import { useEventKindName } from '@/hooks/useEventKindName';
import { useListEventKindsQuery } from '@/store/eventApi';
import { EventKindSheet } from '../shared/EventKindSheet';

export function EventKindsScreen() {
  const { t } = useTranslation();
  const getKindName = useEventKindName();
  const [sheet, setSheet] = useState<{ kind?: EventKind } | null>(null);
  return (
    <Screen>
      <TitleBar title={t('eventKinds.title')}>
        <PillButton
          icon="plus"
          label={t('common.new')}
          accessibilityLabel={t('eventKinds.new')}
          onPress={() => setSheet({})}
        />
      </TitleBar>
      <QueryView query={useListEventKindsQuery()}>
        {(kinds) => (
          <ScrollBody>
            <View style={LAYOUT.stack}>
              {kinds.map((kind) => (
                <CardRow
                  key={kind.id}
                  title={getKindName(kind)}
                  subtitle={kind.builtInKey && t('eventKinds.builtIn')}
                  leading={<EventKindIcon kind={kind} />}
                  trailing={<Icon name="pencil-outline" color="secondaryText" />}
                  onPress={() => setSheet({ kind })}
                />
              ))}
            </View>
            <AppText variant="footnote" color="secondaryText">
              {t('eventKinds.hint')}
            </AppText>
          </ScrollBody>
        )}
      </QueryView>
      {sheet && <EventKindSheet kind={sheet.kind} onDismiss={() => setSheet(null)} />}
    </Screen>
  );
}
