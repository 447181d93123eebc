import {
  deleteSupplierRow,
  hasSupplierOrders,
  selectSupplier,
  selectSupplierMediaPaths,
  upsertSupplier,
} from '@/database/supplierRepository';
import { AppError } from '@/domain/errors';
import { type SupplierInput, supplierSchema } from '@/domain/supplier';
import { type Dependencies, getCurrentInstant } from './dependencies';
import { deleteMediaFiles, resolveMediaPath, runWithMediaWriter } from './mediaFiles';

// PNG keeps the logo's transparency.
const LOGO_OPTIONS = { maxSidePixels: 600, format: 'png' } as const;

export interface SaveSupplierRequest extends SupplierInput {
  id: string;
  /** The absolute path of a picked image or of the current logo; null removes the logo. */
  logoFilePath: string | null;
}

export async function saveSupplier(dependencies: Dependencies, { id, logoFilePath, ...input }: SaveSupplierRequest) {
  const { database, fileStorage } = dependencies;
  const fields = supplierSchema.validateSync(input);
  const previousLogoPath = (await selectSupplier(database, id))?.logoPath ?? null;
  const isLogoUnchanged = logoFilePath === (previousLogoPath && resolveMediaPath(fileStorage, previousLogoPath));
  await runWithMediaWriter(dependencies, async (mediaWriter) => {
    const logoPath = isLogoUnchanged
      ? previousLogoPath
      : logoFilePath && (await mediaWriter.writeResizedImage(logoFilePath, LOGO_OPTIONS));
    await upsertSupplier(database, { id, ...fields, logoPath }, getCurrentInstant(dependencies));
  });
  if (!isLogoUnchanged) await deleteMediaFiles(fileStorage, [previousLogoPath]);
}

export async function deleteSupplier({ database, fileStorage }: Dependencies, supplierId: string): Promise<void> {
  const mediaPaths = await database.runTransaction(async (transaction) => {
    if (await hasSupplierOrders(transaction, supplierId)) {
      throw new AppError('supplierHasOrders', `supplierId=${supplierId} is referenced by orders`);
    }
    const paths = await selectSupplierMediaPaths(transaction, supplierId);
    await deleteSupplierRow(transaction, supplierId);
    return paths;
  });
  await deleteMediaFiles(fileStorage, mediaPaths);
}
