import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '@/database/database';
import {
  insertOrderLines,
  refreshOrderTotals,
  selectLineStatistics,
  selectOrderLines,
} from '@/database/orderLineRepository';
import {
  allocateOrderNumber,
  deleteOrderRow,
  insertDraft,
  selectOrder,
  updateOrderHeader,
} from '@/database/orderRepository';
import { convertToCalendarDate } from '@/domain/calendarDate';
import { AppError } from '@/domain/errors';
import { assertDraft, extractOrderHeader, type OrderHeader } from '@/domain/order';
import { type Dependencies, getCurrentInstant } from '../dependencies';
import { getSettings } from '../settings';
import { requireOrder } from './orders';

/** Stores `header` as a new draft, which takes the supplier's next number. */
export async function createDraft(
  dependencies: Dependencies,
  transaction: SqlExecutor,
  header: OrderHeader,
  currency?: string
): Promise<void> {
  const number = await allocateOrderNumber(transaction, header.supplierId);
  const orderCurrency = currency ?? (await getSettings(dependencies, transaction)).currency;
  await insertDraft(transaction, { ...header, number }, orderCurrency, getCurrentInstant(dependencies));
}

export function saveDraftHeader(dependencies: Dependencies, header: OrderHeader): Promise<void> {
  return dependencies.database.runTransaction(async (transaction) => {
    const order = await selectOrder(transaction, header.id);
    if (!order) return createDraft(dependencies, transaction, header);
    assertDraft(order);
    if (header.supplierId === order.supplierId) {
      return updateOrderHeader(transaction, { ...header, number: order.number });
    }
    const { lineCount } = await selectLineStatistics(transaction, order.id);
    if (lineCount > 0) {
      throw new AppError('supplierLocked', `orderId=${order.id} has lineCount=${lineCount}; supplierId is fixed`);
    }
    return updateOrderHeader(transaction, {
      ...header,
      number: await allocateOrderNumber(transaction, header.supplierId),
    });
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
    await createDraft(dependencies, transaction, header, order.currency);
    await insertOrderLines(
      transaction,
      header.id,
      lines.map((line) => ({ ...line, id: createUuid() }))
    );
    await refreshOrderTotals(transaction, header.id);
    return header.id;
  });
}
