import { yupResolver } from '@hookform/resolvers/yup';
import { type Resolver, useForm, useWatch } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { convertToCents } from '@/domain/decimal';
import { formatDiscountInput, parseDiscount } from '@/domain/discount';
import { type OrderLineInput, orderLineFormSchema } from '@/domain/order';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';

export type LineFormState = ReturnType<typeof useLineForm>;

type LineFormOutput = InferType<typeof orderLineFormSchema>;

// yup types a schema's input as its output, but every field holds text until it is parsed.
const resolver = yupResolver(orderLineFormSchema as AnyObjectSchema) as Resolver<
  Record<keyof LineFormOutput, string>,
  unknown,
  LineFormOutput
>;

function convertToLineInput({ quantity, note, discount, unitPrice }: LineFormOutput) {
  return { quantity, note, unitPriceCents: convertToCents(unitPrice), ...parseDiscount(discount) };
}

/** Unlike `useSchemaForm`, each caller of `submitLine` chooses what follows the save. */
export function useLineForm(
  initialLine: OrderLineInput & { unitPriceCents: number },
  onSubmit: (input: OrderLineInput) => Promise<unknown>
) {
  const formatter = useFormatter();
  const initialValues = {
    quantity: formatter.formatDecimalInput(initialLine.quantity),
    discount: formatDiscountInput(initialLine, formatter),
    unitPrice: formatter.formatMoneyInput(initialLine.unitPriceCents),
    note: initialLine.note ?? '',
  };
  const form = useForm({ defaultValues: initialValues, resolver });
  const values = { ...initialValues, ...useWatch({ control: form.control }) };
  const [submitLine, isSubmitting] = useAsyncAction((onSaved: () => void) =>
    form.handleSubmit(async (output) => {
      await onSubmit(convertToLineInput(output));
      onSaved();
    })()
  );

  return {
    control: form.control,
    values,
    /** Null while the input is incomplete or out of range. */
    input: orderLineFormSchema.isValidSync(values)
      ? convertToLineInput(orderLineFormSchema.validateSync(values))
      : null,
    isDirty: form.formState.isDirty,
    isSubmitting,
    submitLine,
    setField: (name: keyof typeof values, text: string) =>
      form.setValue(name, text, { shouldValidate: true, shouldDirty: true }),
  };
}
