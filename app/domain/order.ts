import * as yup from 'yup';
import type { CalendarDate, DateRange, Instant } from './calendarDate';
import { createDiscountTextSchema, type Discount, MAX_DISCOUNT_PART_COUNT } from './discount';
import { AppError } from './errors';
import { createShortTextSchema, type TradeTerms } from './tradeTerms';
import { createPercentSchema, createPriceSchema, createQuantitySchema } from './validation';

export const MAX_ORDER_LINE_COUNT = 2000;

export const ORDER_STATUSES = ['draft', 'signed', 'sent', 'cancelled'] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The fields of an order that the agent edits, other than its lines. */
export interface OrderHeader {
  id: string;
  customerId: string;
  supplierId: string;
  orderDate: CalendarDate;
  deliveryDate: CalendarDate | null;
  notes: string | null;
}

export interface Order extends OrderHeader, TradeTerms {
  number: number;
  status: OrderStatus;
  currency: string;
  signaturePath: string | null;
  signedAt: Instant | null;
  pdfPath: string | null;
  subtotalCents: number;
  vatCents: number;
  totalCents: number;
  customerName: string;
  supplierName: string;
  supplierLogoPath: string | null;
}

export interface OrderLineInput extends Discount {
  quantity: number;
  /** Omit to keep the line's price, or to take the catalog's for a new line. */
  unitPriceCents?: number;
  note?: string | null;
}

/** Checks an `OrderLineInput`. */
export const orderLineSchema = yup.object({
  quantity: createQuantitySchema().required('validation.required'),
  note: createShortTextSchema(),
  discountPercent: createPercentSchema().default(0),
  additionalDiscountPercents: yup.array(createPercentSchema().required()).max(MAX_DISCOUNT_PART_COUNT - 1),
  unitPriceCents: yup.number().integer().min(0),
});

/** Parses the text fields of the line sheet. */
export const orderLineFormSchema = orderLineSchema
  .pick(['quantity', 'note'])
  .shape({ discount: createDiscountTextSchema(), unitPrice: createPriceSchema() });

/** `code`, `name`, `unit`, `unitPriceCents` and `vatPercent` are snapshots of the product. */
export interface OrderLineFields extends OrderLineInput {
  id: string;
  productId: string;
  code: string;
  name: string;
  unit: string;
  unitPriceCents: number;
  vatPercent: number;
  isPriceOverridden?: boolean;
  /** A product has at most one paid line and one of free goods, whose discount is 100%. */
  isFreeGoods?: boolean;
}

export interface OrderLine extends OrderLineFields {
  sortIndex: number;
  lineTotalCents: number;
  packSize: number | null;
  thumbnailPath: string | null;
  /** The product's current price, or null when it has left the catalog. */
  catalogPriceCents: number | null;
}

export interface OrderWithLines extends Order {
  lines: OrderLine[];
}

export interface OrderListItem extends Order {
  /** The number of orders of the same date that match the list's filter. */
  dayOrderCount: number;
}

export interface OrderMetrics {
  /** The subtotal of signed and sent orders, per currency. */
  signedSubtotals: { currency: string; subtotalCents: number }[];
  /** The number of signed orders of any date. */
  unsentOrderCount: number;
}

/** What a customer ordered of a product, the last time that they signed for it. */
export interface Purchase extends Discount {
  quantity: number;
}

export interface OrderFilter {
  status?: OrderStatus;
  supplierId?: string;
  customerId?: string;
  dateRange?: DateRange;
}

const ALLOWED_TRANSITIONS: Record<OrderStatus, OrderStatus[]> = {
  draft: ['signed', 'cancelled'],
  signed: ['sent', 'cancelled'],
  sent: [],
  cancelled: [],
};

export function canTransition(status: OrderStatus, nextStatus: OrderStatus): boolean {
  return ALLOWED_TRANSITIONS[status].includes(nextStatus);
}

export function assertTransition({ id, status }: Order, nextStatus: OrderStatus): void {
  if (!canTransition(status, nextStatus)) {
    throw new AppError('invalidOrderTransition', `orderId=${id} cannot change from status=${status} to ${nextStatus}`);
  }
}

export function assertDraft({ id, status }: Order): void {
  if (status !== 'draft') throw new AppError('orderReadOnly', `orderId=${id} has status=${status}, expected draft`);
}

export function hasOutdatedPrice(line: OrderLine): boolean {
  return !line.isPriceOverridden && line.catalogPriceCents !== null && line.catalogPriceCents !== line.unitPriceCents;
}

export function extractOrderHeader(order: Order): OrderHeader {
  const { id, customerId, supplierId, orderDate, deliveryDate, notes } = order;
  return { id, customerId, supplierId, orderDate, deliveryDate, notes };
}
