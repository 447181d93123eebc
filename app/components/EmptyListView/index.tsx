import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton, type ActionButtonProps } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { LAYOUT } from '@/config/layout';
import { SPACING, type Tone } from '@/config/theme';

interface EmptyListViewProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ActionButtonProps;
  secondaryAction?: ActionButtonProps;
  /** Shown between the message and the actions. */
  children?: ReactNode;
}

export function EmptyListView({ icon, title, message, tone, action, secondaryAction, children }: EmptyListViewProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size={112} isRound />
      <AppText role="heading" variant="title" style={[LAYOUT.centeredText, styles.title]}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={[LAYOUT.centeredText, styles.message]}>
        {message}
      </AppText>
      {children}
      {action && <ActionButton style={styles.action} {...action} />}
      {secondaryAction && <ActionButton variant="secondary" style={styles.action} {...secondaryAction} />}
    </ScrollView>
  );
}

/** The state of a list whose search or filters match nothing. */
export function NoMatchView({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyListView
      icon="magnify"
      tone="neutral"
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
      action={{ label: t('common.noMatch.clear'), variant: 'secondary', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 40,
    paddingVertical: SPACING.page,
    gap: SPACING.gap,
  },
  title: { marginTop: SPACING.card },
  message: { maxWidth: 360, marginBottom: SPACING.card },
  action: { width: '100%', maxWidth: 360 },
});
