import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeading } from '@/components/SectionHeading';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import type { ScreenProps } from '@/navigation/types';
import { displayName } from '../../../../app.json';
import { version } from '../../../../package.json';

const PRIVACY_TOPICS = [
  { key: 'device', icon: 'shield-lock-outline' },
  { key: 'permissions', icon: 'hand-back-right-outline' },
  { key: 'maps', icon: 'map-outline' },
] as const;

function StatementCard({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <Card style={LAYOUT.stack}>
      <View style={LAYOUT.row}>
        <Icon name={icon} color="primary" />
        <AppText weight="medium" style={LAYOUT.shrink}>
          {title}
        </AppText>
      </View>
      <AppText variant="label" color="secondaryText">
        {text}
      </AppText>
    </Card>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleBar title={t('settings.about.title')} />
      <ScrollBody>
        <View style={LAYOUT.centered}>
          <AppText variant="largeTitle" color="primary">
            {displayName}
          </AppText>
          <AppText color="secondaryText">{t('settings.about.version', { version })}</AppText>
        </View>
        <SectionHeading title={t('settings.about.privacy')} />
        {PRIVACY_TOPICS.map(({ key, icon }) => (
          <StatementCard
            key={key}
            icon={icon}
            title={t(`settings.about.statement.${key}.title`)}
            text={t(`settings.about.statement.${key}.text`)}
          />
        ))}
        <SectionHeading title={t('settings.about.credits')} />
        <StatementCard icon="earth" title={t('settings.about.townData')} text={t('settings.about.townDataCredit')} />
        <RowGroup>
          <GroupRow
            icon="scale-balance"
            label={t('settings.about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
