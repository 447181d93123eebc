import type { ParseKeys } from 'i18next';
import * as yup from 'yup';
import { parseDecimal } from './decimal';
import type { Formatter } from './formatter';
import { createOptionalTextSchema, createPercentSchema } from './validation';

export const MAX_DISCOUNT_PART_COUNT = 5;

export interface Discount {
  discountPercent: number;
  /** Applied in turn to the remainder: `[10, 5]` for the compound discount `45+10+5`. */
  additionalDiscountPercents?: number[];
}

const discountPartSchema = createPercentSchema().required('orders.discountFormat' satisfies ParseKeys);

function splitDiscountText(text: string): string[] {
  return text.split('+').map((part) => part.replace(/%\s*$/, ''));
}

/** Validates typed text such as `10` or `50+10`. Blank input becomes null. */
export function createDiscountTextSchema() {
  return createOptionalTextSchema().test('discount', (text, { createError }) => {
    const parts = text ? splitDiscountText(text) : [];
    if (parts.length > MAX_DISCOUNT_PART_COUNT) {
      return createError({ message: 'orders.discountFormat' satisfies ParseKeys });
    }
    try {
      parts.forEach((part) => discountPartSchema.validateSync(part));
      return true;
    } catch (error) {
      if (!yup.ValidationError.isError(error)) throw error;
      return createError({ message: error.message });
    }
  });
}

/** `text` must have passed `createDiscountTextSchema`. */
export function parseDiscount(text: string | null): Required<Discount> {
  const [discountPercent, ...additionalDiscountPercents] = splitDiscountText(text ?? '0').map(parseDecimal);
  return { discountPercent, additionalDiscountPercents };
}

export function listDiscountPercents({ discountPercent, additionalDiscountPercents = [] }: Discount): number[] {
  return [discountPercent, ...additionalDiscountPercents];
}

export function isSameDiscount(left: Discount, right: Discount): boolean {
  return listDiscountPercents(left).join() === listDiscountPercents(right).join();
}

/** Returns `50+10`, or an empty string when nothing is deducted. */
export function formatDiscountInput(discount: Discount, formatter: Formatter): string {
  const percents = listDiscountPercents(discount);
  return percents.some((percent) => percent > 0) ? percents.map(formatter.formatDecimalInput).join('+') : '';
}

/** Returns `50+10%`, or an empty string when nothing is deducted. */
export function formatDiscount(discount: Discount, formatter: Formatter): string {
  const text = formatDiscountInput(discount, formatter);
  return text && `${text}%`;
}
