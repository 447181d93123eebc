import type { ParseKeys } from 'i18next';
import * as yup from 'yup';
import { countDecimals, parseDecimal } from './decimal';

// Schema messages are translation keys; the form field translates them.

export function createRequiredTextSchema() {
  return yup
    .string()
    .trim()
    .required('validation.required' satisfies ParseKeys);
}

/** Blank input becomes null. */
export function createOptionalTextSchema() {
  return yup
    .string()
    .transform((text: string | null) => text?.trim() || null)
    .nullable()
    .default(null);
}

export function createEmailSchema() {
  return createOptionalTextSchema().email('validation.email' satisfies ParseKeys);
}

interface DecimalRule {
  min: number;
  max: number;
  maxDecimals: 2 | 3;
  rangeMessage: ParseKeys;
}

/** Accepts a number or typed text. Blank input becomes undefined: chain `.required()` or `.default()`. */
export function createDecimalSchema({ min, max, maxDecimals, rangeMessage }: DecimalRule) {
  return yup
    .number()
    .transform((value: number, input: unknown) => {
      if (typeof input !== 'string') return value;
      return input.trim() === '' ? undefined : parseDecimal(input);
    })
    .typeError('validation.number' satisfies ParseKeys)
    .test(
      'maxDecimals',
      `validation.maxDecimals${maxDecimals}` satisfies ParseKeys,
      (value, { originalValue }) => !value || countDecimals(originalValue) <= maxDecimals
    )
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}

export function createPriceSchema() {
  return createDecimalSchema({
    min: 0,
    max: 999_999_999.99,
    maxDecimals: 2,
    rangeMessage: 'validation.priceRange',
  }).required('validation.required' satisfies ParseKeys);
}

export function createVatSchema() {
  return createDecimalSchema({ min: 0, max: 99.99, maxDecimals: 2, rangeMessage: 'validation.vatRange' }).required(
    'validation.required' satisfies ParseKeys
  );
}

export function createQuantitySchema() {
  return createDecimalSchema({ min: 0.001, max: 999_999, maxDecimals: 3, rangeMessage: 'validation.quantityRange' });
}

export function createPercentSchema() {
  return createDecimalSchema({ min: 0, max: 100, maxDecimals: 2, rangeMessage: 'validation.percentRange' });
}
