import { addHours } from 'date-fns/addHours';
import { v4 as createUuid } from 'uuid';
import { insertOrderLines, refreshOrderTotals } from '@/database/orderLineRepository';
import {
  allocateOrderNumber,
  insertDraft,
  updateOrderSignature,
  updateOrderStatus,
  updateOrderTerms,
} from '@/database/orderRepository';
import { selectTradeTerms, upsertTradeTerms } from '@/database/tradeTermsRepository';
import { addCalendarDays, convertToCalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import type { Customer } from '@/domain/customer';
import { parseDiscount } from '@/domain/discount';
import type { OrderStatus } from '@/domain/order';
import type { ProductFields } from '@/domain/product';
import type { TradeTerms } from '@/domain/tradeTerms';
import type { Dependencies } from '@/services/dependencies';
import { runWithMediaWriter } from '@/services/mediaFiles';
import { createRandomIntegerGenerator } from '../random';
import { drawSignaturePng } from './illustrations';

const ORDER_COUNT = 72;
const LATEST_STATUSES: OrderStatus[] = ['signed', 'sent', 'draft', 'sent', 'cancelled'];

// The first customers order all year, the next ones stopped two months ago, and the last ones never ordered.
const ACTIVE_CUSTOMER_COUNT = 8;
const PAST_CUSTOMER_COUNT = 12;

function buildDemoTerms(customerIndex: number, supplierIndex: number): TradeTerms {
  return {
    customerCode: `C-${1040 + 17 * customerIndex + 300 * supplierIndex}`,
    paymentTerms: ['30 days, bank transfer', '60 days, end of month', 'On delivery'][
      (customerIndex + supplierIndex) % 3
    ],
    usualDiscount: [null, '10+5', '5'][(customerIndex + supplierIndex) % 3],
    deliveryAddress: customerIndex === 0 ? 'Warehouse, Via dei Fornaciai 8, Bologna' : null,
  };
}

export function insertDemoOrders(dependencies: Dependencies, catalogs: ProductFields[][], customers: Customer[]) {
  const getRandomInteger = createRandomIntegerGenerator(7);
  const today = convertToCalendarDate(dependencies.clock.getCurrentTime());
  const signature = drawSignaturePng();

  function buildLines(catalog: ProductFields[], usualDiscount: string | null) {
    const firstIndex = getRandomInteger(catalog.length - 2);
    return catalog.slice(firstIndex, firstIndex + 3 + getRandomInteger(2)).map((product) => ({
      ...product,
      id: createUuid(),
      productId: product.id,
      quantity: (product.packSize ?? 5) * (1 + getRandomInteger(4)),
      ...parseDiscount(usualDiscount ?? [null, null, '5', '10+5'][getRandomInteger(4)]),
    }));
  }

  return runWithMediaWriter(dependencies, (mediaWriter) =>
    dependencies.database.runTransaction(async (transaction) => {
      for (const [customerIndex, { id: customerId }] of customers.slice(0, ACTIVE_CUSTOMER_COUNT).entries()) {
        for (const [supplierIndex, [{ supplierId }]] of catalogs.slice(0, -1).entries()) {
          await upsertTradeTerms(transaction, { customerId, supplierId }, buildDemoTerms(customerIndex, supplierIndex));
        }
      }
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
        const terms = await selectTradeTerms(transaction, header);
        await updateOrderTerms(transaction, header.id, terms);
        await insertOrderLines(transaction, header.id, buildLines(catalog, terms.usualDiscount));
        await refreshOrderTotals(transaction, header.id);
        const status = LATEST_STATUSES[recency] ?? 'sent';
        if (status === 'draft') continue;
        await updateOrderSignature(transaction, header.id, await mediaWriter.writeBase64(signature, 'png'), createdAt);
        await updateOrderStatus(transaction, header.id, status);
      }
    })
  );
}
