import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING, useColors } from '@/config/theme';

export function AgentCard({ agentName, onPress }: { agentName: string; onPress(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={[styles.card, { backgroundColor: colors.primary }]}>
      <Icon name="card-account-details-outline" size={28} color="onPrimary" />
      <View style={LAYOUT.fill}>
        <AppText variant="caption" color="onPrimary">
          {t('settings.agent.caption')}
        </AppText>
        <AppText variant="title" color="onPrimary" numberOfLines={2}>
          {agentName || t('settings.agent.add')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    padding: SPACING.page,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
  },
});
