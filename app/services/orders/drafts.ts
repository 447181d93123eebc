import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '@/database/database';
import {
  insertOrderLines,
  refreshOrderTotals,
  selectLineStatistics,
  selectOrderLines,
  updateOrderLine,
} from '@/database/orderLineRepository';
import {
  allocateOrderNumber,
  deleteOrderRow,
  insertDraft,
  selectOrder,
  updateOrderHeader,
  updateOrderTerms,
} from '@/database/orderRepository';
import { selectTradeTerms, upsertTradeTerms } from '@/database/tradeTermsRepository';
import { convertToCalendarDate } from '@/domain/calendarDate';
import { isSameDiscount, parseDiscount } from '@/domain/discount';
import { AppError } from '@/domain/errors';
import { assertDraft, extractOrderHeader, type Order, type OrderHeader } from '@/domain/order';
import { type TradeTerms, tradeTermsSchema } from '@/domain/tradeTerms';
import { type Dependencies, getCurrentInstant } from '../dependencies';
import { getSettings } from '../settings';
import { requireOrder } from './orders';

/** Stores `header` as a new draft, which takes the supplier's next number and its terms with the customer. */
async function createDraft(
  dependencies: Dependencies,
  transaction: SqlExecutor,
  header: OrderHeader,
  currency?: string
): Promise<Order> {
  const number = await allocateOrderNumber(transaction, header.supplierId);
  const orderCurrency = currency ?? (await getSettings(dependencies, transaction)).currency;
  await insertDraft(transaction, { ...header, number }, orderCurrency, getCurrentInstant(dependencies));
  await updateOrderTerms(transaction, header.id, await selectTradeTerms(transaction, header));
  return requireOrder(transaction, header.id);
}

/** Runs `operation` on a draft, creating it if needed. Returns its result and the order with updated totals. */
export function changeDraft<Result>(
  dependencies: Dependencies,
  header: OrderHeader,
  operation: (transaction: SqlExecutor, draft: Order) => Promise<Result>
): Promise<{ order: Order; result: Result }> {
  return dependencies.database.runTransaction(async (transaction) => {
    const draft = (await selectOrder(transaction, header.id)) ?? (await createDraft(dependencies, transaction, header));
    assertDraft(draft);
    const result = await operation(transaction, draft);
    await refreshOrderTotals(transaction, header.id);
    return { order: await requireOrder(transaction, header.id), result };
  });
}

/** Lines that have the draft's usual discount take the new one; the others keep their own. */
async function replaceTerms(transaction: SqlExecutor, draft: Order, terms: TradeTerms): Promise<void> {
  await updateOrderTerms(transaction, draft.id, terms);
  const previousDiscount = parseDiscount(draft.usualDiscount);
  const discount = parseDiscount(terms.usualDiscount);
  if (isSameDiscount(previousDiscount, discount)) return;
  for (const line of await selectOrderLines(transaction, draft.id)) {
    if (!line.isFreeGoods && isSameDiscount(line, previousDiscount)) {
      await updateOrderLine(transaction, { ...line, ...discount });
    }
  }
}

async function allocateNumberOfNewSupplier(transaction: SqlExecutor, draft: Order, supplierId: string) {
  const { lineCount } = await selectLineStatistics(transaction, draft.id);
  if (lineCount > 0) {
    throw new AppError('supplierLocked', `orderId=${draft.id} has lineCount=${lineCount}; supplierId is fixed`);
  }
  return allocateOrderNumber(transaction, supplierId);
}

/** A new customer or supplier brings its own terms, which can change the lines. */
export async function saveDraftHeader(dependencies: Dependencies, header: OrderHeader) {
  const { order, result } = await changeDraft(dependencies, header, async (transaction, draft) => {
    const isSameSupplier = header.supplierId === draft.supplierId;
    const number = isSameSupplier
      ? draft.number
      : await allocateNumberOfNewSupplier(transaction, draft, header.supplierId);
    await updateOrderHeader(transaction, { ...header, number });
    const hasNewParties = !isSameSupplier || header.customerId !== draft.customerId;
    if (hasNewParties) await replaceTerms(transaction, draft, await selectTradeTerms(transaction, header));
    return hasNewParties;
  });
  return { order, hasNewParties: result };
}

export interface SaveDraftTermsRequest extends TradeTerms {
  header: OrderHeader;
  /** Also stores the terms for later orders of this customer and supplier. */
  isDefault: boolean;
}

export async function saveDraftTerms(dependencies: Dependencies, request: SaveDraftTermsRequest): Promise<void> {
  const { header, isDefault, ...input } = request;
  const terms = tradeTermsSchema.validateSync(input);
  await changeDraft(dependencies, header, async (transaction, draft) => {
    await replaceTerms(transaction, draft, terms);
    if (isDefault) await upsertTradeTerms(transaction, draft, terms);
  });
}

export function deleteDraft({ database }: Dependencies, orderId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    assertDraft(await requireOrder(transaction, orderId));
    await deleteOrderRow(transaction, orderId);
  });
}

/** Copies the order's lines as they are into a draft dated today, and returns the draft's id. */
export function duplicateOrder(dependencies: Dependencies, orderId: string): Promise<string> {
  return dependencies.database.runTransaction(async (transaction) => {
    const order = await requireOrder(transaction, orderId);
    const lines = await selectOrderLines(transaction, orderId);
    const orderDate = convertToCalendarDate(dependencies.clock.getCurrentTime());
    const header = { ...extractOrderHeader(order), id: createUuid(), orderDate, deliveryDate: null };
    const draft = await createDraft(dependencies, transaction, header, order.currency);
    // Current terms take precedence, except for the discount, which describes the copied lines.
    await updateOrderTerms(transaction, draft.id, {
      customerCode: draft.customerCode ?? order.customerCode,
      paymentTerms: draft.paymentTerms ?? order.paymentTerms,
      deliveryAddress: draft.deliveryAddress ?? order.deliveryAddress,
      usualDiscount: order.usualDiscount,
    });
    await insertOrderLines(
      transaction,
      draft.id,
      lines.map((line) => ({ ...line, id: createUuid() }))
    );
    await refreshOrderTotals(transaction, draft.id);
    return draft.id;
  });
}
