import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { FormTextField } from '@/components/FormTextField';
import { ImageThumbnail } from '@/components/ImageThumbnail';
import { LinkButton } from '@/components/LinkButton';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import { addDecimals, parseDecimal } from '@/domain/decimal';
import { type OrderHeader, type OrderLine, orderLineSchema } from '@/domain/order';
import { calculateLineTotalCents } from '@/domain/orderTotals';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useRemoveOrderLineMutation, useSaveProductLineMutation } from '@/store/orderApi';
import { joinDefined } from '@/utils/joinDefined';

const DISCOUNT_PRESETS = [0, 5, 10, 15, 20];

export type LineProduct = Pick<
  OrderLine,
  'productId' | 'code' | 'name' | 'unit' | 'unitPriceCents' | 'vatPercent' | 'thumbnailPath'
>;

interface LineSheetProps {
  header: OrderHeader;
  currency: string;
  product: LineProduct;
  /** Omitted when the product is not on the order yet. */
  line?: OrderLine;
  onDismiss(): void;
}

export function LineSheet({ header, currency, product, line, onDismiss }: LineSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPercent, formatDecimalInput } = useFormatter();
  const [saveProductLine] = useSaveProductLineMutation();
  const [removeOrderLine] = useRemoveOrderLineMutation();
  const formatDiscountInput = (percent = 0) => (percent === 0 ? '' : formatDecimalInput(percent));
  const { form, submitForm, isSubmitting } = useSchemaForm(
    orderLineSchema,
    { quantity: formatDecimalInput(line?.quantity ?? 1), discountPercent: formatDiscountInput(line?.discountPercent) },
    async (input) => {
      await saveProductLine({ header, productId: product.productId, ...input }).unwrap();
      onDismiss();
    }
  );
  const [removeLine] = useAsyncAction(async (lineId: string) => {
    await removeOrderLine({ header, lineId }).unwrap();
    onDismiss();
  });
  const values = useWatch({ control: form.control });

  function stepQuantity(direction: 1 | -1) {
    const quantity = addDecimals(parseDecimal(form.getValues('quantity')) || 0, direction);
    if (quantity > 0) form.setValue('quantity', formatDecimalInput(quantity), { shouldValidate: true });
  }

  function formatLineTotal(): string {
    try {
      return formatMoney(calculateLineTotalCents({ ...product, ...orderLineSchema.validateSync(values) }), currency);
    } catch {
      // The input is incomplete or out of range; Done reports why.
      return '—';
    }
  }

  const price = formatMoney(product.unitPriceCents, currency);
  const stepButtonProps = { color: 'primary', background: 'transparent' } as const;
  return (
    <BottomSheetModal
      title={product.name}
      onDismiss={onDismiss}
      header={
        <View style={styles.header}>
          <ImageThumbnail mediaPath={product.thumbnailPath} size={84} />
          <View style={styles.headerTexts}>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {product.name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {joinDefined([
                product.code,
                product.unit ? t('orders.pricePerUnit', { price, unit: product.unit }) : price,
              ])}
            </AppText>
            <LinkButton
              label={t('orders.productDetails')}
              onPress={() => navigation.navigate('ProductDetail', { productId: product.productId })}
            />
          </View>
        </View>
      }
      footer={
        <ActionRow
          secondary={
            line && {
              variant: 'destructive',
              icon: 'trash-can-outline',
              label: t('common.remove'),
              onPress: () => removeLine(line.id),
            }
          }
          primary={{ label: t(line ? 'common.done' : 'orders.addToOrder'), isBusy: isSubmitting, onPress: submitForm }}
        />
      }
    >
      <View style={LAYOUT.fieldRow}>
        <FormTextField
          control={form.control}
          name="quantity"
          kind="decimal"
          isLarge
          label={t('orders.quantity')}
          style={LAYOUT.fill}
          leading={
            <RoundButton
              {...stepButtonProps}
              icon="minus"
              label={t('orders.decreaseQuantity')}
              onPress={() => stepQuantity(-1)}
            />
          }
          trailing={
            <RoundButton
              {...stepButtonProps}
              icon="plus"
              label={t('orders.increaseQuantity')}
              onPress={() => stepQuantity(1)}
            />
          }
        />
        <FormTextField
          control={form.control}
          name="discountPercent"
          kind="decimal"
          isLarge
          label={t('orders.discount')}
          placeholder="0"
          suffix="%"
          style={LAYOUT.fill}
        />
      </View>
      <FilterChipRow>
        {DISCOUNT_PRESETS.map((percent) => (
          <FilterChip
            key={percent}
            label={percent === 0 ? t('orders.noDiscount') : formatPercent(percent)}
            isSelected={values.discountPercent === formatDiscountInput(percent)}
            onPress={() => form.setValue('discountPercent', formatDiscountInput(percent), { shouldValidate: true })}
          />
        ))}
      </FilterChipRow>
      <View style={LAYOUT.spreadRow}>
        <AppText color="secondaryText">{t('orders.lineTotal')}</AppText>
        <AppText variant="largeAmount">{formatLineTotal()}</AppText>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  headerTexts: { flex: 1, alignItems: 'flex-start', gap: 4 },
});
