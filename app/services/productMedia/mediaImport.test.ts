import { zipSync } from 'fflate';
import { insertOrder } from '../../../test/builders/orders';
import { insertProduct, readProductMedia, stageImages, stageSheet } from '../../../test/builders/products';
import { insertSupplier } from '../../../test/builders/suppliers';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { deleteProduct, getProductDetails } from '../products';
import { planMediaImport } from './planMediaImport';
import { runMediaImport } from './runMediaImport';

let dependencies;
let supplierId;
let productId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  supplierId = await insertSupplier(dependencies);
  productId = await insertProduct(dependencies, supplierId, { code: 'OL' });
});

function buildZip(contentsByPath) {
  return zipSync(Object.fromEntries(Object.entries(contentsByPath).map(([path, text]) => [path, Buffer.from(text)])));
}

function planFiles(contentsByName, options = {}) {
  const documents = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    path: dependencies.fileStorage.addTemporaryFile(content),
  }));
  return planMediaImport(dependencies, { supplierId, documents, ...options });
}

async function importFiles(contentsByName, options = {}) {
  return runMediaImport(dependencies, { plan: await planFiles(contentsByName), ...options });
}

const listSkipReasons = ({ skippedFiles }) => skippedFiles.map(({ relativePath, reason }) => [relativePath, reason]);
const listCachePaths = () => [...dependencies.fileStorage.files.keys()].filter((path) => path.startsWith('/cache/'));
const readImages = async () => (await readProductMedia(dependencies, productId)).images;

describe('planning', () => {
  test('changes no product', async () => {
    await planFiles({ 'OL.jpg': 'front', 'OL.pdf': '%PDF-' });
    expect(await readProductMedia(dependencies, productId)).toEqual({ images: [], sheet: null });
  });

  test.each([
    ['XX.jpg', 'unknownCode', 'photo'],
    ['OL.docx', 'unsupportedType', 'text'],
    ['OL.pdf', 'techSheetNotPdf', '<html>'],
    ['OL.PDF', 'techSheetTooLarge', '%PDF-'.padEnd(20 * 2 ** 20 + 1)],
  ])('skips %s as %s', async (name, expectedReason, content) => {
    expect(listSkipReasons(await planFiles({ [name]: content }))).toEqual([[name, expectedReason]]);
  });

  test('skips the code of another supplier', async () => {
    await insertProduct(dependencies, await insertSupplier(dependencies), { code: 'XX' });
    expect(listSkipReasons(await planFiles({ 'XX.jpg': 'photo' }))).toEqual([['XX.jpg', 'unknownCode']]);
  });

  test('skips a name that fits two codes', async () => {
    for (const code of ['A/1', 'A*1']) await insertProduct(dependencies, supplierId, { code });
    expect(listSkipReasons(await planFiles({ 'A_1.jpg': 'photo' }))).toEqual([['A_1.jpg', 'ambiguousCode']]);
  });

  test('does not give the image of an archived product to a shorter code', async () => {
    const archivedId = await insertProduct(dependencies, supplierId, { code: 'OL-2' });
    await insertOrder(dependencies, { supplierId, lines: [{ productId: archivedId }] });
    await deleteProduct(dependencies, archivedId);
    expect(listSkipReasons(await planFiles({ 'OL-2.jpg': 'photo' }))).toEqual([['OL-2.jpg', 'archivedProduct']]);
  });

  test('skips the second sheet of a product', async () => {
    const plan = await planFiles({ 'OL_2.pdf': '%PDF-2', 'OL.pdf': '%PDF-1' });
    expect(listSkipReasons(plan)).toEqual([['OL_2.pdf', 'extraSheet']]);
  });

  test('rejects an archive larger than the free space without extracting it', async () => {
    dependencies.fileStorage.freeBytes = 2 ** 20;
    const extractArchive = jest.spyOn(dependencies.zipArchiver, 'extractArchive');
    await expect(planFiles({ 'photos.zip': buildZip({ 'OL.jpg': 'x'.repeat(2 ** 20 + 1) }) })).rejects.toMatchObject({
      code: 'mediaArchiveTooLarge',
      params: { requiredMegabytes: 2, freeMegabytes: 1 },
    });
    expect(extractArchive).not.toHaveBeenCalled();
  });

  test('rejects a truncated archive and deletes its copy', async () => {
    const truncatedZip = buildZip({ 'OL.jpg': 'front' }).subarray(0, 40);
    await expect(planFiles({ 'photos.zip': truncatedZip })).rejects.toMatchObject({ code: 'mediaArchiveUnreadable' });
    expect(listCachePaths()).toEqual([]);
  });

  test('rejects an archive that holds only system files', async () => {
    const zip = buildZip({ '.DS_Store': 'metadata' });
    await expect(planFiles({ 'photos.zip': zip })).rejects.toMatchObject({ code: 'mediaArchiveEmpty' });
  });

  test('resolves with null and leaves no temporary file when cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await planFiles({ 'photos.zip': buildZip({ 'OL.jpg': 'front' }) }, options)).toBeNull();
    expect(listCachePaths()).toEqual([]);
  });
});

describe('importing', () => {
  test('imports an archive made on macOS, ignoring its metadata', async () => {
    const zip = buildZip({
      'Photos/oils/OL.JPG': 'front',
      'Photos/.DS_Store': 'metadata',
      '__MACOSX/Photos/oils/._OL.JPG': 'metadata',
      'Sheets/ol.Pdf': '%PDF-1',
    });
    const result = await importFiles({ 'Catalog.ZIP': zip });
    expect(result.skippedFiles).toEqual([]);
    expect(await readProductMedia(dependencies, productId)).toEqual({ images: ['front'], sheet: '%PDF-1' });
  });

  test('imports an archive whose paths have backslashes', async () => {
    await importFiles({ 'photos.zip': buildZip({ 'Photos\\OL.jpg': 'front' }) });
    expect(await readImages()).toEqual(['front']);
  });

  test('appends images in numeric order after the existing ones', async () => {
    const images = await stageImages(dependencies, ['existing']);
    await insertProduct(dependencies, supplierId, { id: productId, code: 'OL', images });
    await importFiles({ 'OL_10.jpg': 'tenth', 'OL-2.jpg': 'second', 'OL.jpg': 'first' });
    expect(await readImages()).toEqual(['existing', 'first', 'second', 'tenth']);
  });

  test('adds no duplicates on a second run', async () => {
    const files = { 'OL.jpg': 'front', 'OL_2.jpg': 'back', 'OL.pdf': '%PDF-1' };
    await importFiles({ 'photos.zip': buildZip(files) });
    await importFiles(files);
    expect(await readProductMedia(dependencies, productId)).toEqual({ images: ['front', 'back'], sheet: '%PDF-1' });
    expect(dependencies.fileStorage.listMediaPaths()).toHaveLength(5);
  });

  test('adds no duplicates after the images were reordered', async () => {
    const files = { 'OL.jpg': 'front', 'OL_2.jpg': 'back' };
    await importFiles(files);
    const { images } = await getProductDetails(dependencies, productId);
    await insertProduct(dependencies, supplierId, { id: productId, code: 'OL', images: images.toReversed() });
    await importFiles(files);
    expect(await readImages()).toEqual(['back', 'front']);
  });

  test('keeps different images that have the same name', async () => {
    await importFiles({ 'photos.zip': buildZip({ 'a/OL.jpg': 'front', 'b/OL.jpg': 'back', 'c/OL.jpg': 'back' }) });
    expect(await readImages()).toEqual(['front', 'back']);
  });

  test('replaces an existing sheet', async () => {
    const techSheet = await stageSheet(dependencies, '%PDF-old');
    await insertProduct(dependencies, supplierId, { id: productId, code: 'OL', techSheet });
    const { importedFiles } = await importFiles({ 'OL.pdf': '%PDF-new' });
    expect(importedFiles).toMatchObject([{ action: 'replaceSheet' }]);
    expect((await readProductMedia(dependencies, productId)).sheet).toBe('%PDF-new');
  });

  test('reports an unreadable image and continues', async () => {
    const result = await importFiles({ 'OL.jpg': 'corrupt', 'OL_2.jpg': 'back' });
    expect(listSkipReasons(result)).toEqual([['OL.jpg', 'imageUnreadable']]);
    expect(await readImages()).toEqual(['back']);
  });

  test('reports progress after each file', async () => {
    const onProgress = jest.fn();
    await importFiles({ 'OL.jpg': 'front', 'OL_2.jpg': 'back' }, { onProgress });
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('continues a cancelled run where it stopped', async () => {
    const files = { 'OL.jpg': 'front', 'OL_2.jpg': 'back' };
    const controller = new AbortController();
    const result = await importFiles(files, { signal: controller.signal, onProgress: () => controller.abort() });
    expect(result.remainingCount).toBe(1);
    await importFiles(files);
    expect(await readImages()).toEqual(['front', 'back']);
  });

  test('stops on a full disk and keeps the files already imported', async () => {
    const onProgress = () => Object.assign(dependencies.fileStorage, { isDiskFull: true });
    const result = await importFiles({ 'OL.jpg': 'front', 'OL_2.jpg': 'back' }, { onProgress });
    expect(result).toMatchObject({ remainingCount: 1, error: { code: 'storageFull' } });
    expect(await readImages()).toEqual(['front']);
  });

  test('leaves no temporary file', async () => {
    await importFiles({ 'photos.zip': buildZip({ 'OL.jpg': 'front', 'XX.jpg': 'other' }), 'notes.txt': 'text' });
    expect(listCachePaths()).toEqual([]);
  });
});
