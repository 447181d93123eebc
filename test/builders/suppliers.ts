import { randomUUID } from 'node:crypto';
import { saveSupplier } from '@/services/suppliers';

/** Returns the supplier's id. `logo` is the content of its logo file. */
export async function insertSupplier(dependencies, { logo = null, ...fields } = {}) {
  const id = randomUUID();
  const logoFilePath = logo && dependencies.fileStorage.addTemporaryFile(logo, 'png');
  await saveSupplier(dependencies, { id, name: 'Frantoio Valverde', logoFilePath, ...fields });
  return id;
}
