import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/FormTextField';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import { parseDecimal } from '@/domain/decimal';
import { isWholePacks, stepQuantity } from '@/domain/packSize';
import { useFormatter } from '@/hooks/useFormatter';
import type { LineFormState } from './useLineForm';

/** The buttons move by packs. Any other typed quantity is accepted, with a hint. */
export function QuantityField({ lineForm, packSize }: { lineForm: LineFormState; packSize: number | null }) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatNumber } = useFormatter();
  const typedQuantity = parseDecimal(lineForm.values.quantity);
  const quantity = Number.isFinite(typedQuantity) ? typedQuantity : 0;

  function renderStepButton(direction: 1 | -1) {
    const nextQuantity = stepQuantity(quantity, direction, packSize);
    return (
      <RoundButton
        icon={direction === 1 ? 'plus' : 'minus'}
        label={t(direction === 1 ? 'orders.increaseQuantity' : 'orders.decreaseQuantity')}
        color="primary"
        background="transparent"
        isDisabled={nextQuantity <= 0}
        onPress={() => lineForm.setField('quantity', formatDecimalInput(nextQuantity))}
      />
    );
  }

  const hint =
    packSize === null
      ? undefined
      : t(isWholePacks(quantity, packSize) ? 'orders.packOf' : 'orders.partialPack', {
          packSize: formatNumber(packSize),
        });
  return (
    <FormTextField
      control={lineForm.control}
      name="quantity"
      kind="decimal"
      isLarge={lineForm.values.quantity.length <= 4}
      label={t('orders.quantity')}
      hint={hint}
      style={LAYOUT.fill}
      leading={renderStepButton(-1)}
      trailing={renderStepButton(1)}
    />
  );
}
