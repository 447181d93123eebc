import { selectImageSources, selectMatchableProducts } from '@/database/productMediaRepository';
import { AppError } from '@/domain/errors';
import {
  buildSourceKey,
  createFileNameMatcher,
  getExtension,
  isImageFileName,
  type MatchableProduct,
} from '@/domain/mediaFileNames';
import type { MatchedFile, MediaImportPlan, SkippedFile, SourceFile } from '@/domain/mediaImport';
import type { PickedDocument } from '@/platform/documents';
import type { ProgressOptions } from '@/platform/storage';
import type { Dependencies } from '../dependencies';
import { createTemporaryPath } from '../temporaryFiles';
import { collectSourceFiles } from './sourceFiles';
import { findTechSheetFault } from './techSheets';

export interface PlanMediaImportRequest extends ProgressOptions {
  supplierId: string;
  documents: PickedDocument[];
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Sorts by product code, then by sequence number: the order in which a product's images are appended. */
function matchAndSortFiles(files: SourceFile[], supplierProducts: MatchableProduct[]) {
  const matchFileName = createFileNameMatcher(supplierProducts);
  return files
    .map((file) => ({ file, ...matchFileName(file.relativePath) }))
    .sort(
      (left, right) =>
        compareText(left.products.at(0)?.code ?? '', right.products.at(0)?.code ?? '') ||
        left.sequenceNumber - right.sequenceNumber ||
        compareText(left.file.relativePath, right.file.relativePath)
    );
}

async function classifyFiles({ database, fileStorage }: Dependencies, supplierId: string, files: SourceFile[]) {
  const imageSources = await selectImageSources(database, supplierId);
  const knownImageKeys = new Set(imageSources.map(({ productId, sourceKey }) => `${productId}/${sourceKey}`));
  const productIdsWithNewSheet = new Set<string>();

  function classifyImage(file: SourceFile, product: MatchableProduct): MatchedFile | SkippedFile {
    const imageKey = `${product.id}/${buildSourceKey(file.relativePath, file.sizeBytes)}`;
    if (knownImageKeys.has(imageKey)) return { ...file, reason: 'duplicate' };
    knownImageKeys.add(imageKey);
    return { ...file, action: 'addImage', productId: product.id, productName: product.name };
  }

  async function classifySheet(file: SourceFile, product: MatchableProduct): Promise<MatchedFile | SkippedFile> {
    const fault = await findTechSheetFault(fileStorage, file);
    if (fault) return { ...file, reason: getExtension(file.relativePath) === 'pdf' ? fault : 'unsupportedType' };
    if (productIdsWithNewSheet.has(product.id)) return { ...file, reason: 'extraSheet' };
    productIdsWithNewSheet.add(product.id);
    const action = product.techSheetPath ? 'replaceSheet' : 'addSheet';
    return { ...file, action, productId: product.id, productName: product.name };
  }

  async function classifyFile(file: SourceFile, products: MatchableProduct[]): Promise<MatchedFile | SkippedFile> {
    if (products.length === 0) return { ...file, reason: 'unknownCode' };
    if (products.length > 1) return { ...file, reason: 'ambiguousCode' };
    const [product] = products;
    if (product.isArchived) return { ...file, reason: 'archivedProduct' };
    return isImageFileName(file.relativePath) ? classifyImage(file, product) : classifySheet(file, product);
  }

  const matchedFiles: MatchedFile[] = [];
  const skippedFiles: SkippedFile[] = [];
  for (const { file, products } of matchAndSortFiles(files, await selectMatchableProducts(database, supplierId))) {
    const classifiedFile = await classifyFile(file, products);
    if ('action' in classifiedFile) matchedFiles.push(classifiedFile);
    else skippedFiles.push(classifiedFile);
  }
  return { matchedFiles, skippedFiles };
}

/** Ignores failures, since the launch cleanup deletes what remains. */
export async function discardMediaImport({ fileStorage }: Dependencies, temporaryPaths: string[]): Promise<void> {
  for (const path of temporaryPaths) await fileStorage.deletePath(path).catch(() => undefined);
}

/** Matches the picked files to the supplier's products without changing them. Resolves with null when cancelled. */
export async function planMediaImport(
  dependencies: Dependencies,
  { supplierId, documents, ...options }: PlanMediaImportRequest
): Promise<MediaImportPlan | null> {
  const stagingDirectory = createTemporaryPath(dependencies.fileStorage);
  const temporaryPaths = [stagingDirectory, ...documents.map(({ path }) => path)];
  const documentNames = documents.map(({ name }) => name);
  try {
    const files = await collectSourceFiles(dependencies, documents, stagingDirectory, options);
    if (files.length === 0) throw new AppError('mediaArchiveEmpty', `documentNames=${documentNames} hold no files`);
    const classifiedFiles = await classifyFiles(dependencies, supplierId, files);
    if (options.signal?.aborted) throw new Error(`The media import for supplierId=${supplierId} was cancelled`);
    return { documentNames, temporaryPaths, ...classifiedFiles };
  } catch (error) {
    await discardMediaImport(dependencies, temporaryPaths);
    if (options.signal?.aborted) return null;
    throw error;
  }
}
