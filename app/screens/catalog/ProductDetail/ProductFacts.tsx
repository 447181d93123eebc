import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import { LAYOUT } from '@/config/layout';
import { SIZES, SPACING } from '@/config/theme';
import type { Product } from '@/domain/product';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettings } from '@/store/settingsApi';

function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View style={[LAYOUT.spreadRow, styles.row]}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText weight="medium" selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function ProductFacts({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const { formatMoney, formatNumber, formatPercent } = useFormatter();
  const { name, code, category, unit, packSize } = product;
  const vat = formatPercent(product.vatPercent);
  return (
    <>
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <View style={styles.price}>
        <AppText variant="largeAmount" color="primary">
          {formatMoney(product.unitPriceCents, currency)}
        </AppText>
        <AppText variant="footnote" color="secondaryText" style={LAYOUT.shrink}>
          {unit ? t('products.priceTermsWithUnit', { unit, vat }) : t('products.priceTerms', { vat })}
        </AppText>
      </View>
      <RowGroup>
        <FactRow label={t('products.code')} value={code} />
        {category !== null && <FactRow label={t('products.category')} value={category} />}
        {packSize !== null && <FactRow label={t('products.packSize')} value={formatNumber(packSize)} />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  row: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
  value: { flexShrink: 1, textAlign: 'right' },
});
