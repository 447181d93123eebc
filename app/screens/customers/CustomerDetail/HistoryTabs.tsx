import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, useColors } from '@/config/theme';
import { useFormatter } from '@/hooks/useFormatter';

const TABS = ['orders', 'events'] as const;
const TRACK_PADDING = 3;

export type HistoryTab = (typeof TABS)[number];

interface HistoryTabsProps {
  selectedTab: HistoryTab;
  counts: Record<HistoryTab, number>;
  onSelect(tab: HistoryTab): void;
}

export function HistoryTabs({ selectedTab, counts, onSelect }: HistoryTabsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber } = useFormatter();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.card }]}>
      {TABS.map((tab) => {
        const isSelected = tab === selectedTab;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onSelect(tab)}
            style={[
              LAYOUT.centered,
              styles.tab,
              isSelected
                ? { backgroundColor: colors.background, borderColor: colors.divider }
                : { borderColor: colors.transparent },
            ]}
          >
            <AppText variant="label" weight="medium" color={isSelected ? 'text' : 'secondaryText'}>
              {t(`customers.tabs.${tab}`, { total: formatNumber(counts[tab]) })}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.button, padding: TRACK_PADDING },
  tab: { flex: 1, minHeight: SIZES.touchTarget - 2 * TRACK_PADDING, borderRadius: RADII.field, borderWidth: 1 },
});
