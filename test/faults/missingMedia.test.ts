import { resolveMediaPath } from '@/services/mediaFiles';
import { ensureOrderPdf } from '@/services/orders/orderPdf';
import { insertOrder } from '../builders/orders';
import { insertSupplier } from '../builders/suppliers';
import { SIGNATURE_BASE64 } from '../constants';
import { createTestDependencies } from '../createTestDependencies';

test("a signed order gets its PDF when the supplier's logo file is missing", async () => {
  const dependencies = await createTestDependencies();
  const { fileStorage } = dependencies;
  const supplierId = await insertSupplier(dependencies, { logo: 'logo pixels' });
  await fileStorage.deletePath(resolveMediaPath(fileStorage, fileStorage.listMediaPaths()[0]));
  const { id } = await insertOrder(dependencies, { supplierId, status: 'signed' });

  const pdfPath = await ensureOrderPdf(dependencies, id);

  expect(fileStorage.readMediaFile(pdfPath).toString()).toContain(SIGNATURE_BASE64);
});
