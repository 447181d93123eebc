import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, useColors } from '@/config/theme';

interface QuickAction {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  /** The action is disabled without it. */
  onPress?(): void;
}

export function QuickActions({ actions }: { actions: QuickAction[] }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, isPrimary, onPress }) => (
        <Touchable key={icon} disabled={!onPress} onPress={onPress} style={styles.action}>
          <View
            style={[
              LAYOUT.centered,
              styles.circle,
              { backgroundColor: isPrimary ? colors.primary : colors.primaryTint },
            ]}
          >
            <Icon name={icon} size={22} color={isPrimary ? 'onPrimary' : 'primary'} />
          </View>
          <AppText variant="micro" weight="medium" style={LAYOUT.centeredText}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -6 },
  action: { flex: 1, alignItems: 'center', gap: 4, paddingHorizontal: 2 },
  circle: { width: 48, height: 48, borderRadius: RADII.pill },
});
