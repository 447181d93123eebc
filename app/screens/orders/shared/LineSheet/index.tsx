import { useState } from 'react';
import { useProductLine } from '../useProductLine';
import { LineForm, type LineFormProps } from './LineForm';

interface LineSheetProps extends Omit<LineFormProps, 'line' | 'isFreeGoods' | 'onOpenFreeGoods'> {
  /** Opens on the product's free goods, and not on its paid line. */
  startsWithFreeGoods?: boolean;
}

/** Adds or edits a product's paid line, and from there its line of free goods. */
export function LineSheet({ startsWithFreeGoods = false, ...formProps }: LineSheetProps) {
  const [isFreeGoods, setIsFreeGoods] = useState(startsWithFreeGoods);
  const line = useProductLine(formProps.header.id, formProps.product.productId, isFreeGoods);
  return (
    <LineForm
      key={String(isFreeGoods)}
      {...formProps}
      line={line}
      isFreeGoods={isFreeGoods}
      onOpenFreeGoods={() => setIsFreeGoods(true)}
    />
  );
}
