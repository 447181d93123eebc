import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { type ColorName, RADII, SPACING, useColors } from '@/config/theme';

interface GroupRowProps {
  label: string;
  value?: string;
  icon?: IconName;
  /** Sets the icon in the accent colour on a tile, as in a menu. */
  hasIconTile?: boolean;
  color?: ColorName;
  /** Defaults to a chevron when the row can be pressed. */
  trailingIcon?: IconName | null;
  onPress?(): void;
}

export function GroupRow({
  label,
  value,
  icon,
  hasIconTile,
  color = 'text',
  onPress,
  trailingIcon = onPress && 'chevron-right',
}: GroupRowProps) {
  const colors = useColors();
  const content = (
    <>
      {icon && hasIconTile && (
        <View style={[LAYOUT.centered, styles.iconTile, { backgroundColor: colors.background }]}>
          <Icon name={icon} color="primary" />
        </View>
      )}
      {icon && !hasIconTile && <Icon name={icon} color={color === 'text' ? 'secondaryText' : color} />}
      <AppText weight="medium" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {value ? (
        <AppText variant="label" color="secondaryText" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailingIcon && <Icon name={trailingIcon} color={color === 'primary' ? color : 'secondaryText'} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** One card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[styles.group, { backgroundColor: colors.card }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.card },
  row: {
    minHeight: 46,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
  },
  iconTile: { width: 36, height: 36, borderRadius: RADII.button },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
  divider: { marginHorizontal: SPACING.card },
});
