import type { TFunction } from 'i18next';
import * as yup from 'yup';
import { createDiscountTextSchema, formatDiscount, parseDiscount } from './discount';
import type { Formatter } from './formatter';
import type { Supplier } from './supplier';
import { createOptionalTextSchema } from './validation';

/** Bounds the terms and each line's note, so that their block fits on one page of the PDF. */
const MAX_SHORT_TEXT_LENGTH = 200;

export function createShortTextSchema() {
  return createOptionalTextSchema().max(MAX_SHORT_TEXT_LENGTH, 'orders.textTooLong');
}

export const tradeTermsSchema = yup.object({
  customerCode: createShortTextSchema(),
  paymentTerms: createShortTextSchema(),
  usualDiscount: createDiscountTextSchema(),
  deliveryAddress: createShortTextSchema(),
});

/** Stored per customer and supplier, and copied to each new order of that pair. */
export type TradeTerms = yup.InferType<typeof tradeTermsSchema>;

export type SupplierTradeTerms = Pick<Supplier, 'id' | 'name' | 'logoPath'> & TradeTerms;

export interface TradingParties {
  customerId: string;
  supplierId: string;
}

export const EMPTY_TRADE_TERMS: TradeTerms = tradeTermsSchema.getDefault();

/** Returns a labelled text per term, or null where the term is not set. */
export function describeTradeTerms(terms: TradeTerms, t: TFunction, formatter: Formatter) {
  const describeTerm = (key: keyof TradeTerms, value: string | null) =>
    value ? t(`tradeTerms.summary.${key}`, { value }) : null;
  return {
    customerCode: describeTerm('customerCode', terms.customerCode),
    paymentTerms: describeTerm('paymentTerms', terms.paymentTerms),
    usualDiscount: describeTerm('usualDiscount', formatDiscount(parseDiscount(terms.usualDiscount), formatter)),
    deliveryAddress: describeTerm('deliveryAddress', terms.deliveryAddress),
  };
}

export function extractTradeTerms({
  customerCode,
  paymentTerms,
  usualDiscount,
  deliveryAddress,
}: TradeTerms): TradeTerms {
  return { customerCode, paymentTerms, usualDiscount, deliveryAddress };
}
