import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { ActionRow } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING, useColors } from '@/config/theme';
import type { ConfirmationRequest } from '@/context/FeedbackContext';

export interface PendingConfirmation extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

export function ConfirmationDialog({ confirmation }: { confirmation: PendingConfirmation }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = confirmation;
  return (
    <Dialog visible onDismiss={() => resolve(false)} style={[styles.dialog, { borderColor: colors.sheetBorder }]}>
      <View role="alertdialog" aria-label={title} style={styles.content}>
        <ScrollView contentContainerStyle={LAYOUT.stack}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </ScrollView>
        <ActionRow
          secondary={{ label: cancelLabel ?? t('common.cancel'), onPress: () => resolve(false) }}
          primary={{
            label: confirmLabel,
            variant: isDestructive ? 'destructive' : 'primary',
            onPress: () => resolve(true),
          }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '80%',
    alignSelf: 'center',
    marginHorizontal: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.sheet,
  },
  content: { flexShrink: 1, paddingHorizontal: SPACING.title, paddingBottom: SPACING.title, gap: SPACING.title },
});
