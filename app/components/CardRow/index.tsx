import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING, useColors } from '@/config/theme';

const MIN_CONTENT_WIDTH = 170;
/** The padding, the widest leading image and its gap. */
const MAX_WIDTH_AROUND_TEXTS = 3 * SPACING.card + 52;

interface CardRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Text or badges that are part of the row's touch target. */
  trailing?: ReactNode;
  /** Buttons, kept outside the row's touch target so that screen readers reach them. */
  controls?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** The controls move to a line of their own when they would leave the texts less than this. */
  minTextWidth?: number;
  isHighlighted?: boolean;
  /** When defined, screen readers announce the row as a checkbox. */
  isChecked?: boolean;
  onPress?(): void;
}

export function CardRow({
  title,
  subtitle,
  leading,
  trailing,
  controls,
  children,
  minTextWidth = 0,
  isHighlighted,
  isChecked,
  onPress,
}: CardRowProps) {
  const colors = useColors();
  const contentStyle = [
    styles.content,
    { flexBasis: Math.max(MIN_CONTENT_WIDTH, minTextWidth + MAX_WIDTH_AROUND_TEXTS) },
  ];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText weight="medium" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </>
  );
  return (
    <View style={[styles.card, { backgroundColor: isHighlighted ? colors.primaryTint : colors.card }]}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {controls ? <View style={[LAYOUT.row, styles.controls]}>{controls}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Controls or a trailing amount that would leave less than a flexBasis beside them move to a line of their own.
  card: { borderRadius: RADII.card, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    padding: SPACING.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.card, rowGap: 4 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 108, gap: 1 },
  trailing: { maxWidth: '100%', marginLeft: 'auto' },
  controls: { marginLeft: 'auto', paddingRight: 10, paddingVertical: SPACING.gap },
});
