import { StyleSheet } from 'react-native';
import { SPACING } from './theme';

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.gap },
  /** A label and an amount styled with `pushedRight`, which moves below the label when both do not fit. */
  amountRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.gap },
  pushedRight: { marginLeft: 'auto' },
  /** Fields side by side, aligned at the top so that an error under one does not move the other. */
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap },
  stack: { gap: SPACING.gap },
  trailing: { alignItems: 'flex-end', gap: 2 },
  pageMargin: { paddingHorizontal: SPACING.page },
  /** The controls between a title bar and a list. */
  controls: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.card, gap: SPACING.card },
  scrollContent: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page, gap: SPACING.card },
});
