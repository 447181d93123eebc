import { addHours } from 'date-fns/addHours';
import { v4 as createUuid } from 'uuid';
import { insertOrderLines, refreshOrderTotals } from '@/database/orderLineRepository';
import { allocateOrderNumber, insertDraft, updateOrderSignature, updateOrderStatus } from '@/database/orderRepository';
import { addCalendarDays, convertToCalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import type { Customer } from '@/domain/customer';
import type { OrderStatus } from '@/domain/order';
import type { ProductFields } from '@/domain/product';
import type { Dependencies } from '@/services/dependencies';
import { runWithMediaWriter } from '@/services/mediaFiles';
import { createRandomIntegerGenerator } from '../random';
import { drawSignaturePng } from './illustrations';

const ORDER_COUNT = 72;
const LATEST_STATUSES: OrderStatus[] = ['signed', 'sent', 'draft', 'sent', 'cancelled'];

// The first customers order all year, the next ones stopped two months ago, and the last ones never ordered.
const ACTIVE_CUSTOMER_COUNT = 8;
const PAST_CUSTOMER_COUNT = 12;

export function insertDemoOrders(dependencies: Dependencies, catalogs: ProductFields[][], customers: Customer[]) {
  const getRandomInteger = createRandomIntegerGenerator(7);
  const today = convertToCalendarDate(dependencies.clock.getCurrentTime());
  const signature = drawSignaturePng();

  function buildLines(catalog: ProductFields[]) {
    const firstIndex = getRandomInteger(catalog.length - 2);
    return catalog.slice(firstIndex, firstIndex + 3 + getRandomInteger(2)).map((product) => ({
      ...product,
      id: createUuid(),
      productId: product.id,
      quantity: (product.packSize ?? 5) * (1 + getRandomInteger(4)),
      discountPercent: [0, 0, 5, 10][getRandomInteger(4)],
    }));
  }

  return runWithMediaWriter(dependencies, (mediaWriter) =>
    dependencies.database.runTransaction(async (transaction) => {
      // `recency` 0 is the latest order. Orders are inserted oldest first, so that their numbers ascend.
      for (let recency = ORDER_COUNT - 1; recency >= 0; recency--) {
        const ageDays = recency < 9 ? 2 * Math.floor(recency / 3) : Math.round((recency - 7) * 5.6);
        const catalog = catalogs[(recency + Math.floor(recency / PAST_CUSTOMER_COUNT)) % catalogs.length];
        const orderDate = addCalendarDays(today, -ageDays);
        const createdAt = addHours(parseCalendarDate(orderDate), 11 - (recency % 3)).toISOString();
        const { supplierId } = catalog[0];
        const header = {
          id: createUuid(),
          number: await allocateOrderNumber(transaction, supplierId),
          customerId: customers[recency % (ageDays > 62 ? PAST_CUSTOMER_COUNT : ACTIVE_CUSTOMER_COUNT)].id,
          supplierId,
          orderDate,
          deliveryDate: addCalendarDays(orderDate, 8),
          notes: recency % 4 === 0 ? 'Mornings only' : null,
        };
        await insertDraft(transaction, header, 'EUR', createdAt);
        await insertOrderLines(transaction, header.id, buildLines(catalog));
        await refreshOrderTotals(transaction, header.id);
        const status = LATEST_STATUSES[recency] ?? 'sent';
        if (status === 'draft') continue;
        await updateOrderSignature(transaction, header.id, await mediaWriter.writeBase64(signature, 'png'), createdAt);
        await updateOrderStatus(transaction, header.id, status);
      }
    })
  );
}
