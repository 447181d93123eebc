import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, SPACING, useColors } from '@/config/theme';
import type { AnalysisType } from '@/domain/analysis';
import type { CriteriaProps } from './criteria';

const TILES: { type: AnalysisType; icon: IconName }[] = [
  { type: 'noOrders', icon: 'cart-off' },
  { type: 'noEvents', icon: 'message-off-outline' },
  { type: 'ordered', icon: 'cart-check' },
  { type: 'events', icon: 'calendar-check-outline' },
];

export function TypeTiles({ criteria, onChange }: CriteriaProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('tabs.Analyses')} style={styles.grid}>
      {TILES.map(({ type, icon }) => {
        const isSelected = type === criteria.type;
        const tileColors = isSelected
          ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
          : { backgroundColor: colors.card, borderColor: colors.card };
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange({ type })}
            style={[LAYOUT.row, styles.tile, tileColors]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="label" weight="medium" color={color} style={LAYOUT.shrink}>
              {t(`analyses.types.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.card,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
});
