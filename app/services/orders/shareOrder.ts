import { selectSupplier } from '@/database/supplierRepository';
import { requireRecord } from '@/domain/errors';
import { renderOrderCsv } from '@/domain/orderDocument/lineCsv';
import type { ShareOutcome } from '@/platform/documents';
import type { Dependencies } from '../dependencies';
import { getLocalization, getSettings } from '../settings';
import { copyPdfForSharing, createSharePath } from '../temporaryFiles';
import { ensureOrderPdf } from './orderPdf';
import { getOrderWithLines, markOrderSent } from './orders';

export interface ShareOrderRequest {
  orderId: string;
  /** Attaches the lines as a second file. */
  includesCsv?: boolean;
}

/** A completed share sets a signed order to sent. After an `unknown` outcome the caller asks the agent. */
export async function shareOrder(
  dependencies: Dependencies,
  { orderId, includesCsv }: ShareOrderRequest
): Promise<ShareOutcome> {
  const { database, documentSharer, fileStorage } = dependencies;
  const pdfPath = await ensureOrderPdf(dependencies, orderId);
  const order = requireRecord(await getOrderWithLines(dependencies, orderId), `orderId=${orderId}`);
  const supplier = await selectSupplier(database, order.supplierId);
  const { t, formatter } = getLocalization(dependencies, await getSettings(dependencies));
  const subject = `${t('orders.orderNumber', { number: order.number })} - ${order.customerName}`;
  const filePaths = [await copyPdfForSharing(fileStorage, pdfPath, subject)];
  if (includesCsv) {
    const csvPath = createSharePath(fileStorage, subject, 'csv');
    await fileStorage.writeText(csvPath, renderOrderCsv(order, t, formatter));
    filePaths.push(csvPath);
  }
  const outcome = await documentSharer.shareFiles({
    filePaths,
    mimeType: includesCsv ? '*/*' : 'application/pdf',
    subject,
    recipientEmail: supplier?.email ?? undefined,
  });
  if (outcome === 'completed' && order.status === 'signed') await markOrderSent(dependencies, orderId);
  return outcome;
}
