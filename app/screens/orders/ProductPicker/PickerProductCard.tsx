import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/PillButton';
import { ProductCard } from '@/components/ProductCard';
import { QuantityStepper } from '@/components/QuantityStepper';
import { useFeedback } from '@/context/FeedbackContext';
import { type Discount, formatDiscount } from '@/domain/discount';
import type { OrderHeader, Purchase } from '@/domain/order';
import type { ProductListItem } from '@/domain/product';
import type { Settings } from '@/domain/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { useStepProductQuantityMutation } from '@/store/draftApi';
import { joinDefined } from '@/utils/joinDefined';
import { LineSheet } from '../shared/LineSheet';
import { useProductLine } from '../shared/useProductLine';

interface PickerProductCardProps {
  header: OrderHeader;
  currency: string;
  usualDiscount: string | null;
  product: ProductListItem;
  viewMode: Settings['catalogViewMode'];
  lastPurchase: Purchase | undefined;
  /** The first tap adds the last purchase, in place of one pack. */
  repeatsPurchase: boolean;
}

export function PickerProductCard({
  header,
  currency,
  usualDiscount,
  product,
  viewMode,
  lastPurchase,
  repeatsPurchase,
}: PickerProductCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showError } = useFeedback();
  // Selecting nothing from the result avoids a render when the write starts and another when it ends.
  const [stepProductQuantity] = useStepProductQuantityMutation({ selectFromResult: () => ({}) });
  // The list recycles this component, so the state names its product.
  const [sheetProductId, setSheetProductId] = useState<string | null>(null);
  const line = useProductLine(header.id, product.id);
  const freeLine = useProductLine(header.id, product.id, true);

  function stepLine(direction: 1 | -1, purchase?: Purchase) {
    stepProductQuantity({ header, productId: product.id, direction, purchase }).unwrap().catch(showError);
  }

  function formatDeduction(discount: Discount): string {
    const text = formatDiscount(discount, formatter);
    return text && `−${text}`;
  }

  function getNote(): string | undefined {
    if (freeLine) return t('orders.freeQuantity', { quantity: formatter.formatNumber(freeLine.quantity) });
    if (line || !lastPurchase) return undefined;
    const quantity = formatter.formatNumber(lastPurchase.quantity);
    return t('orders.lastTime', { purchase: joinDefined([quantity, formatDeduction(lastPurchase)], ', ') });
  }

  function renderControls() {
    if (line || !lastPurchase || !repeatsPurchase) {
      return <QuantityStepper quantity={line?.quantity ?? 0} productName={product.name} onStep={stepLine} />;
    }
    const quantity = formatter.formatNumber(lastPurchase.quantity);
    return (
      <PillButton
        icon="plus"
        label={quantity}
        accessibilityLabel={t('orders.addAgain', { quantity, productName: product.name })}
        onPress={() => stepLine(1, lastPurchase)}
      />
    );
  }

  return (
    <>
      <ProductCard
        product={line ? { ...product, unitPriceCents: line.unitPriceCents } : product}
        currency={currency}
        viewMode={viewMode}
        note={getNote()}
        priceNote={line && formatDeduction(line)}
        isHighlighted={Boolean(line ?? freeLine)}
        controls={renderControls()}
        onPress={() => setSheetProductId(product.id)}
      />
      {sheetProductId === product.id && (
        <LineSheet
          header={header}
          currency={currency}
          usualDiscount={usualDiscount}
          product={line ?? { ...product, productId: product.id, catalogPriceCents: product.unitPriceCents }}
          onDismiss={() => setSheetProductId(null)}
        />
      )}
    </>
  );
}
