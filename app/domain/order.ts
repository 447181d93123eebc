import * as yup from 'yup';
import type { CalendarDate, DateRange, Instant } from './calendarDate';
import { AppError } from './errors';
import { createPercentSchema, createQuantitySchema } from './validation';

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

export interface Order extends OrderHeader {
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

export const orderLineSchema = yup.object({
  quantity: createQuantitySchema().required('validation.required'),
  discountPercent: createPercentSchema().default(0),
});

export type OrderLineInput = yup.InferType<typeof orderLineSchema>;

/** `code`, `name`, `unit`, `unitPriceCents` and `vatPercent` are snapshots of the product. */
export interface OrderLineFields extends OrderLineInput {
  id: string;
  productId: string;
  code: string;
  name: string;
  unit: string;
  unitPriceCents: number;
  vatPercent: number;
}

export interface OrderLine extends OrderLineFields {
  lineTotalCents: number;
  thumbnailPath: string | null;
  /** The product's current price, or null when it has left the catalog. */
  catalogPriceCents: number | null;
}

export interface OrderWithLines extends Order {
  lines: OrderLine[];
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
  return line.catalogPriceCents !== null && line.catalogPriceCents !== line.unitPriceCents;
}

export function extractOrderHeader(order: Order): OrderHeader {
  const { id, customerId, supplierId, orderDate, deliveryDate, notes } = order;
  return { id, customerId, supplierId, orderDate, deliveryDate, notes };
}
