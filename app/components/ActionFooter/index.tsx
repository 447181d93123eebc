import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, type ActionButtonProps } from '@/components/ActionButton';
import { SPACING, useColors } from '@/config/theme';

interface ActionRowProps {
  primary: ActionButtonProps;
  secondary?: ActionButtonProps;
  /** Shown to the left of the buttons, such as a running total. */
  children?: ReactNode;
}

export function ActionRow({ primary, secondary, children }: ActionRowProps) {
  return (
    <View style={styles.row}>
      {children ? <View style={styles.summary}>{children}</View> : null}
      {secondary && <ActionButton variant="secondary" style={styles.secondary} {...secondary} />}
      <ActionButton style={styles.primary} {...primary} />
    </View>
  );
}

/** The last child of a `Screen`: it stays above the home indicator and the keyboard. */
export function ActionFooter(props: ActionRowProps) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { borderTopColor: colors.divider, paddingBottom: SPACING.card + bottom }]}>
      <ActionRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.page, paddingTop: SPACING.card, borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.card },
  primary: { flexGrow: 2 },
  // Takes the spare width, so that the button grows only once it has wrapped onto its own line.
  summary: { flexGrow: 1000 },
  secondary: { flexGrow: 1 },
});
