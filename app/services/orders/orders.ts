import type { SqlExecutor } from '@/database/database';
import { selectOrderLines } from '@/database/orderLineRepository';
import { selectOrder, updateOrderStatus } from '@/database/orderRepository';
import { requireRecord } from '@/domain/errors';
import { assertTransition, type Order, type OrderWithLines } from '@/domain/order';
import type { Dependencies } from '../dependencies';

export async function requireOrder(executor: SqlExecutor, orderId: string): Promise<Order> {
  return requireRecord(await selectOrder(executor, orderId), `orderId=${orderId}`);
}

/** Returns null for a draft that is not stored yet. */
export function getOrderWithLines({ database }: Dependencies, orderId: string): Promise<OrderWithLines | null> {
  return database.runTransaction(async (transaction) => {
    const order = await selectOrder(transaction, orderId);
    return order && { ...order, lines: await selectOrderLines(transaction, orderId) };
  });
}

function changeOrderStatus({ database }: Dependencies, orderId: string, status: 'sent' | 'cancelled') {
  return database.runTransaction(async (transaction) => {
    assertTransition(await requireOrder(transaction, orderId), status);
    await updateOrderStatus(transaction, orderId, status);
  });
}

export function markOrderSent(dependencies: Dependencies, orderId: string): Promise<void> {
  return changeOrderStatus(dependencies, orderId, 'sent');
}

export function cancelOrder(dependencies: Dependencies, orderId: string): Promise<void> {
  return changeOrderStatus(dependencies, orderId, 'cancelled');
}
