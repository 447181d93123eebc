import { useState } from 'react';
import { ProductCard } from '@/components/ProductCard';
import { QuantityStepper } from '@/components/QuantityStepper';
import { useFeedback } from '@/context/FeedbackContext';
import type { OrderHeader } from '@/domain/order';
import type { ProductListItem } from '@/domain/product';
import type { Settings } from '@/domain/settings';
import { useFormatter } from '@/hooks/useFormatter';
import { orderApi, useStepProductQuantityMutation } from '@/store/orderApi';
import { LineSheet } from '../shared/LineSheet';

interface PickerProductCardProps {
  header: OrderHeader;
  currency: string;
  product: ProductListItem;
  viewMode: Settings['catalogViewMode'];
}

export function PickerProductCard({ header, currency, product, viewMode }: PickerProductCardProps) {
  const { formatPercent } = useFormatter();
  const { showError } = useFeedback();
  const [stepProductQuantity] = useStepProductQuantityMutation();
  // The list recycles this component, so the state names its product.
  const [sheetProductId, setSheetProductId] = useState<string | null>(null);
  const { line } = orderApi.endpoints.getOrder.useQueryState(header.id, {
    selectFromResult: ({ data }) => ({ line: data?.lines.find(({ productId }) => productId === product.id) }),
  });

  return (
    <>
      <ProductCard
        product={line ? { ...product, unitPriceCents: line.unitPriceCents } : product}
        currency={currency}
        viewMode={viewMode}
        priceNote={line?.discountPercent ? `−${formatPercent(line.discountPercent)}` : undefined}
        isHighlighted={line !== undefined}
        controls={
          <QuantityStepper
            quantity={line?.quantity ?? 0}
            productName={product.name}
            onStep={(direction) =>
              stepProductQuantity({ header, productId: product.id, direction }).unwrap().catch(showError)
            }
          />
        }
        onPress={() => setSheetProductId(product.id)}
      />
      {sheetProductId === product.id && (
        <LineSheet
          header={header}
          currency={currency}
          product={line ?? { ...product, productId: product.id }}
          line={line}
          onDismiss={() => setSheetProductId(null)}
        />
      )}
    </>
  );
}
