import type { ProductInput } from '@/domain/product';
import type { FileStorage } from '@/platform/storage';
import type { Dependencies } from './dependencies';

/** Identifies a product form. `productId` is omitted for a new product. */
export interface ProductFormKey {
  supplierId: string;
  productId?: string;
}

export type ProductFormTexts = Record<keyof ProductInput, string>;

export interface ProductDraft extends ProductFormKey {
  texts: ProductFormTexts;
}

function getDraftPath(fileStorage: FileStorage): string {
  return `${fileStorage.documentsDirectory}/productDraft.json`;
}

/** Replaces the previous draft: only one form can be behind a picker. */
export function saveProductDraft({ fileStorage }: Dependencies, draft: ProductDraft): Promise<void> {
  return fileStorage.writeText(getDraftPath(fileStorage), JSON.stringify(draft));
}

export function deleteProductDraft({ fileStorage }: Dependencies): Promise<void> {
  return fileStorage.deletePath(getDraftPath(fileStorage));
}

/** Returns and deletes the draft of the form `key`. Returns null, and keeps the draft, when it is another form's. */
export async function takeProductDraft(
  dependencies: Dependencies,
  key: ProductFormKey
): Promise<ProductFormTexts | null> {
  const { fileStorage } = dependencies;
  const draftPath = getDraftPath(fileStorage);
  if (!(await fileStorage.getFileSize(draftPath))) return null;
  const draft: ProductDraft = JSON.parse(await fileStorage.readText(draftPath));
  if (draft.supplierId !== key.supplierId || draft.productId !== key.productId) return null;
  await deleteProductDraft(dependencies);
  return draft.texts;
}
