import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { LinkButton, type LinkButtonProps } from '@/components/LinkButton';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING, type Tone, useColors } from '@/config/theme';

interface NoticeBannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: LinkButtonProps;
  onDismiss?(): void;
}

export function NoticeBanner({
  message,
  icon = 'information-outline',
  tone = 'warning',
  action,
  onDismiss,
}: NoticeBannerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[LAYOUT.row, styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.content}>
        <AppText variant="footnote" color={tone} style={LAYOUT.shrink}>
          {message}
        </AppText>
        {action && <LinkButton color={tone} {...action} />}
      </View>
      {onDismiss && (
        <RoundButton
          icon="close"
          label={t('common.dismiss')}
          size={24}
          color={tone}
          background="transparent"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.button, paddingHorizontal: SPACING.card, paddingVertical: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
