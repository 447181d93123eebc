import type { ShareOutcome } from '@/platform/documents';
import type { Dependencies } from '../dependencies';
import { getLocalization, getSettings } from '../settings';
import { copyPdfForSharing } from '../temporaryFiles';
import { ensureOrderPdf } from './orderPdf';
import { markOrderSent, requireOrder } from './orders';

/** A completed share sets a signed order to sent. After an `unknown` outcome the caller asks the agent. */
export async function shareOrder(dependencies: Dependencies, orderId: string): Promise<ShareOutcome> {
  const { database, documentSharer, fileStorage } = dependencies;
  const pdfPath = await ensureOrderPdf(dependencies, orderId);
  const order = await requireOrder(database, orderId);
  const { t } = getLocalization(dependencies, await getSettings(dependencies));
  const subject = `${t('orders.orderNumber', { number: order.number })} - ${order.customerName}`;
  const sharePath = await copyPdfForSharing(fileStorage, pdfPath, subject);
  const outcome = await documentSharer.shareFiles({ filePaths: [sharePath], mimeType: 'application/pdf', subject });
  if (outcome === 'completed' && order.status === 'signed') await markOrderSent(dependencies, orderId);
  return outcome;
}
