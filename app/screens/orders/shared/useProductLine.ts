import { weakMapMemoize } from '@reduxjs/toolkit';
import type { OrderLine } from '@/domain/order';
import { orderApi } from '@/store/orderApi';

// Built once per change of the lines, and shared by every card on the screen.
const indexLines = weakMapMemoize(
  (lines: OrderLine[], isFreeGoods: boolean) =>
    new Map(lines.filter((line) => line.isFreeGoods === isFreeGoods).map((line) => [line.productId, line]))
);

/** Reads one line of an order that the screen has loaded, and re-renders only when that line changes. */
export function useProductLine(orderId: string, productId: string, isFreeGoods = false): OrderLine | undefined {
  return orderApi.endpoints.getOrder.useQueryState(orderId, {
    selectFromResult: ({ data }) => ({ line: data ? indexLines(data.lines, isFreeGoods).get(productId) : undefined }),
  }).line;
}
