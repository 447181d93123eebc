import { selectSalesGroups, selectSoldOrders } from '@/database/salesRepository';
import { formatCsv } from '@/domain/csvExport';
import { type SalesFilter, type SalesSummary, summarizeSales } from '@/domain/sales';
import type { Dependencies } from './dependencies';
import { getLocalization, getSettings } from './settings';
import { createSharePath } from './temporaryFiles';

export async function getSalesSummaries({ database }: Dependencies, filter: SalesFilter): Promise<SalesSummary[]> {
  return summarizeSales(await selectSalesGroups(database, filter));
}

/** Shares a CSV file with one row per order of the summary. */
export async function exportSales(dependencies: Dependencies, filter: SalesFilter): Promise<void> {
  const { database, fileStorage, documentSharer } = dependencies;
  const { t, formatter } = getLocalization(dependencies, await getSettings(dependencies));
  const headings = [
    t('orders.orderDate'),
    t('orders.order'),
    t('suppliers.supplier'),
    t('orderDocument.customer'),
    t('settings.currency'),
    t('orders.subtotal'),
    t('fields.vat'),
    t('orders.total'),
    t('sales.commissionRate'),
    t('sales.commission'),
  ];
  const rows = (await selectSoldOrders(database, filter)).map((order) => [
    order.orderDate,
    order.number,
    order.supplierName,
    order.customerName,
    order.currency,
    { cents: order.subtotalCents },
    { cents: order.vatCents },
    { cents: order.totalCents },
    order.commissionPercent,
    { cents: order.commissionCents ?? 0 },
  ]);
  const subject = t('sales.fileName', { ...filter.dateRange });
  const path = createSharePath(fileStorage, subject, 'csv');
  await fileStorage.writeText(path, formatCsv([headings, ...rows], formatter));
  await documentSharer.shareFiles({ filePaths: [path], mimeType: 'text/csv', subject });
}
