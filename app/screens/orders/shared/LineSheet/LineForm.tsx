import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { FormTextField } from '@/components/FormTextField';
import { LinkButton } from '@/components/LinkButton';
import { LAYOUT } from '@/config/layout';
import { formatDiscountInput, parseDiscount } from '@/domain/discount';
import type { OrderHeader, OrderLine } from '@/domain/order';
import { calculateLineTotalCents } from '@/domain/orderTotals';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFormatter } from '@/hooks/useFormatter';
import { useRemoveOrderLineMutation, useSaveProductLineMutation } from '@/store/draftApi';
import { DiscountField } from '../DiscountField';
import { type LineProduct, LineSheetHeader } from './LineSheetHeader';
import { QuantityField } from './QuantityField';
import { useLineForm } from './useLineForm';

const DISCOUNT_PRESETS = ['5', '10', '15', '20'];

export interface LineFormProps {
  header: OrderHeader;
  currency: string;
  /** The discount that a new paid line starts with. */
  usualDiscount: string | null;
  product: LineProduct;
  /** Undefined when the line is not on the order yet. */
  line: OrderLine | undefined;
  isFreeGoods: boolean;
  onOpenFreeGoods(): void;
  onDismiss(): void;
}

export function LineForm({
  header,
  currency,
  usualDiscount,
  product,
  line,
  isFreeGoods,
  onOpenFreeGoods,
  onDismiss,
}: LineFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [saveProductLine] = useSaveProductLineMutation();
  const [removeOrderLine] = useRemoveOrderLineMutation();
  const [isExpanded, setIsExpanded] = useState(Boolean(line?.note || line?.isPriceOverridden));
  const { productId, unitPriceCents, catalogPriceCents } = product;
  // Free goods are usually single pieces, so they do not move by packs.
  const packSize = isFreeGoods ? null : product.packSize;
  const lineForm = useLineForm(
    line ?? { quantity: packSize ?? 1, unitPriceCents, ...parseDiscount(usualDiscount) },
    (input) => saveProductLine({ header, productId, isFreeGoods, ...input }).unwrap()
  );
  const { control, values, input, submitLine } = lineForm;

  const [removeLine] = useAsyncAction(async (lineId: string) => {
    await removeOrderLine({ header, lineId }).unwrap();
    onDismiss();
  });
  const confirmAndDismiss = useDiscardPrompt(lineForm.isDirty, onDismiss);

  function formatLineTotal(): string {
    try {
      return input ? formatter.formatMoney(calculateLineTotalCents({ ...product, ...input }), currency) : '—';
    } catch {
      // The total is too large; Done reports it.
      return '—';
    }
  }

  const presets = new Set(['', formatDiscountInput(parseDiscount(usualDiscount), formatter), ...DISCOUNT_PRESETS]);
  const noteField = <FormTextField control={control} name="note" label={t('orders.lineNote')} style={LAYOUT.fill} />;
  return (
    <BottomSheetModal
      title={product.name}
      onDismiss={confirmAndDismiss}
      header={
        <LineSheetHeader
          product={product}
          currency={currency}
          isFreeGoods={isFreeGoods}
          onOpenProduct={() => navigation.navigate('ProductDetail', { productId })}
        />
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
          primary={{
            label: t(line ? 'common.done' : 'orders.addToOrder'),
            isBusy: lineForm.isSubmitting,
            onPress: () => submitLine(onDismiss),
          }}
        />
      }
    >
      <View style={LAYOUT.fieldRow}>
        <QuantityField lineForm={lineForm} packSize={packSize} />
        {isFreeGoods ? (
          noteField
        ) : (
          <DiscountField
            control={control}
            name="discount"
            isLarge={values.discount.length <= 5}
            label={t('orders.discount')}
            style={LAYOUT.fill}
          />
        )}
      </View>
      {!isFreeGoods && (
        <>
          <FilterChipRow>
            {Array.from(presets, (text) => (
              <FilterChip
                key={text}
                label={text ? `${text}%` : t('orders.noDiscount')}
                isSelected={values.discount === text}
                onPress={() => lineForm.setField('discount', text)}
              />
            ))}
          </FilterChipRow>
          {isExpanded && (
            <View style={LAYOUT.fieldRow}>
              <FormTextField
                control={control}
                name="unitPrice"
                kind="decimal"
                label={t('orders.unitPrice')}
                suffix={currency}
                hint={
                  catalogPriceCents === null
                    ? undefined
                    : t('orders.listPrice', { price: formatter.formatMoney(catalogPriceCents, currency) })
                }
                style={LAYOUT.fill}
              />
              {noteField}
            </View>
          )}
          <View style={[LAYOUT.spreadRow, styles.links]}>
            {!isExpanded && <LinkButton label={t('orders.priceAndNote')} onPress={() => setIsExpanded(true)} />}
            <LinkButton label={t('orders.addFreeGoods')} onPress={() => submitLine(onOpenFreeGoods)} />
          </View>
          <View style={LAYOUT.amountRow}>
            <AppText color="secondaryText">{t('orders.lineTotal')}</AppText>
            <AppText variant="largeAmount" style={LAYOUT.pushedRight}>
              {formatLineTotal()}
            </AppText>
          </View>
        </>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({ links: { flexWrap: 'wrap', paddingVertical: 4 } });
