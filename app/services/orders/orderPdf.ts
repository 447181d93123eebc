import { selectCustomer } from '@/database/customerRepository';
import { selectOrderLines } from '@/database/orderLineRepository';
import { updateOrderPdf } from '@/database/orderRepository';
import { selectSupplier } from '@/database/supplierRepository';
import { AppError, requireRecord } from '@/domain/errors';
import type { Order } from '@/domain/order';
import { renderOrderHtml } from '@/domain/orderDocument';
import type { Dependencies } from '../dependencies';
import { deleteMediaFiles, resolveMediaPath, runWithMediaWriter } from '../mediaFiles';
import { getLocalization, getSettings } from '../settings';
import { requireOrder } from './orders';

async function buildOrderHtml(dependencies: Dependencies, order: Order): Promise<string> {
  const { database, fileStorage } = dependencies;
  const { signedAt, signaturePath, supplierId, customerId } = order;
  if (!signedAt || !signaturePath) throw new AppError('orderNotSigned', `orderId=${order.id} has no signature`);
  const readMedia = (mediaPath: string) => fileStorage.readBase64(resolveMediaPath(fileStorage, mediaPath));
  const supplier = requireRecord(await selectSupplier(database, supplierId), `supplierId=${supplierId}`);
  const settings = await getSettings(dependencies);
  // A restored backup can lack the logo's file, which must not keep a signed order from its PDF.
  const { logoPath } = supplier;
  const hasLogoFile = logoPath && (await fileStorage.getFileSize(resolveMediaPath(fileStorage, logoPath))) !== null;
  return renderOrderHtml({
    order: { ...order, signedAt, lines: await selectOrderLines(database, order.id) },
    supplier,
    customer: requireRecord(await selectCustomer(database, customerId), `customerId=${customerId}`),
    agent: settings,
    logoPngBase64: hasLogoFile ? await readMedia(logoPath) : null,
    signaturePngBase64: await readMedia(signaturePath),
    ...getLocalization(dependencies, settings),
  });
}

/** Returns the media path of the order's PDF, generating it once. A stored PDF is the record and is never replaced. */
export async function ensureOrderPdf(dependencies: Dependencies, orderId: string): Promise<string> {
  const { database, fileStorage, pdfGenerator } = dependencies;
  const order = await requireOrder(database, orderId);
  if (order.pdfPath) return order.pdfPath;

  const temporaryPath = await pdfGenerator.generatePdf(await buildOrderHtml(dependencies, order));
  // The iOS generator reports success when its write fails.
  if (!(await fileStorage.getFileSize(temporaryPath))) {
    throw new AppError('pdfFailed', `The PDF at temporaryPath=${temporaryPath} is missing or empty`);
  }
  return runWithMediaWriter(dependencies, async (mediaWriter) => {
    const pdfPath = await mediaWriter.moveFile(temporaryPath, 'pdf');
    const concurrentPdfPath = await database.runTransaction(async (transaction) => {
      const storedPdfPath = (await requireOrder(transaction, orderId)).pdfPath;
      if (!storedPdfPath) await updateOrderPdf(transaction, orderId, pdfPath);
      return storedPdfPath;
    });
    if (concurrentPdfPath) await deleteMediaFiles(fileStorage, [pdfPath]);
    return concurrentPdfPath ?? pdfPath;
  });
}

export async function printOrder(dependencies: Dependencies, orderId: string): Promise<void> {
  const pdfPath = await ensureOrderPdf(dependencies, orderId);
  await dependencies.documentSharer.printPdf(resolveMediaPath(dependencies.fileStorage, pdfPath));
}
