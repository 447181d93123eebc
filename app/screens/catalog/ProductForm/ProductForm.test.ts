import { screen } from '@testing-library/react-native';
import { selectProductByCode } from '@/database/productRepository';
import { getProductDetails } from '@/services/products';
import { insertOrder } from '../../../../test/builders/orders';
import { insertProduct, readProductMedia, stageImages, stageSheet } from '../../../../test/builders/products';
import { insertSupplier } from '../../../../test/builders/suppliers';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  runInteraction,
  waitUntilHidden,
} from '../../../../test/renderApp';

let dependencies;
let supplierId;
let productId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  supplierId = await insertSupplier(dependencies);
  productId = await insertProduct(dependencies, supplierId, {
    category: 'Oils',
    images: await stageImages(dependencies, ['a', 'b', 'c']),
    techSheet: await stageSheet(dependencies, '%PDF-old'),
  });
});

async function openStoredForm() {
  await renderApp(dependencies);
  await openTab('Catalog');
  await pressButton(/Olive oil/);
  await pressButton('Edit product');
}

async function fillNewForm() {
  await renderApp(dependencies);
  await openTab('Catalog');
  await pressButton('New product');
  await fillField('Name', 'Vinegar');
  await fillField('Code', 'AC-1');
  await fillField('Unit price', '3');
}

async function saveForm() {
  await pressButton('Save');
  await waitUntilHidden('Save');
}

async function addImages(sourceLabel, contents) {
  const { mediaPicker, fileStorage } = dependencies;
  mediaPicker.nextSelection = contents.map((content) => ({ path: fileStorage.addTemporaryFile(content) }));
  await pressButton(/Add photos/);
  await pressButton(sourceLabel);
}

async function replaceSheet(content) {
  const path = dependencies.fileStorage.addTemporaryFile(content);
  dependencies.documentPicker.nextSelection = [{ name: 'sheet.pdf', path }];
  await pressButton(/^Technical sheet/);
  await pressButton('Replace');
}

const getNewProduct = () => selectProductByCode(dependencies.database, supplierId, 'AC-1');

test('saves a new product with a photo from the camera', async () => {
  await fillNewForm();
  await addImages('Take a photo', ['shot']);
  await saveForm();
  expect((await readProductMedia(dependencies, (await getNewProduct()).id)).images).toEqual(['shot']);
});

test('includes the photos that are still being resized when Save is pressed', async () => {
  const { resizeImage } = dependencies.imageResizer;
  let resumeResizing;
  const resumed = new Promise((resolve) => (resumeResizing = resolve));
  dependencies.imageResizer.resizeImage = (...args) => resumed.then(() => resizeImage(...args));
  await openStoredForm();
  await addImages('Choose from library', ['d', 'e']);
  await pressButton('Save');
  await runInteraction(resumeResizing);
  await waitUntilHidden('Save');
  expect((await readProductMedia(dependencies, productId)).images).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('reports an unreadable photo and adds the others', async () => {
  await openStoredForm();
  await addImages('Choose from library', ['corrupt', 'd']);
  expect(await screen.findByText('1 photo can’t be read and was left out.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 4 of 4' })).toBeOnTheScreen();
});

test('offers the system settings when the camera is denied', async () => {
  dependencies.permissionManager.statuses.camera = 'denied';
  await openStoredForm();
  await addImages('Take a photo', []);
  await pressButton('Open settings');
  expect(dependencies.permissionManager.openSettingsCount).toBe(1);
});

test.each([
  ['Photo 3 of 3', 'Use as cover', ['c', 'a', 'b']],
  ['Photo 3 of 3', 'Move left', ['a', 'c', 'b']],
  ['Photo 1 of 3', 'Move right', ['b', 'a', 'c']],
  ['Photo 2 of 3', 'Delete photo', ['a', 'c']],
])('%s, then %s, saves %j', async (imageLabel, actionLabel, expectedImages) => {
  await openStoredForm();
  await pressButton(imageLabel);
  await pressButton(actionLabel);
  await saveForm();
  expect((await readProductMedia(dependencies, productId)).images).toEqual(expectedImages);
});

test('keeps a deleted photo when the form is discarded', async () => {
  await openStoredForm();
  await pressButton('Photo 1 of 3');
  await pressButton('Delete photo');
  await pressButton('Close');
  await pressButton('Discard');
  expect((await readProductMedia(dependencies, productId)).images).toEqual(['a', 'b', 'c']);
});

test('replaces the sheet', async () => {
  await openStoredForm();
  await replaceSheet('%PDF-new');
  await saveForm();
  expect((await readProductMedia(dependencies, productId)).sheet).toBe('%PDF-new');
});

test('keeps the previous sheet when its replacement is not a PDF', async () => {
  await openStoredForm();
  await replaceSheet('<html>');
  expect(await screen.findByText(/This file isn’t a PDF/)).toBeOnTheScreen();
  await saveForm();
  expect((await readProductMedia(dependencies, productId)).sheet).toBe('%PDF-old');
});

test('removes the sheet', async () => {
  await openStoredForm();
  await pressButton(/^Technical sheet/);
  await pressButton('Remove');
  await saveForm();
  expect((await readProductMedia(dependencies, productId)).sheet).toBeNull();
});

test('shares the sheet under the product’s name', async () => {
  await openStoredForm();
  await pressButton(/^Technical sheet/);
  await pressButton('Share');
  expect(dependencies.documentSharer.requests).toMatchObject([
    { filePaths: [expect.stringMatching(/\/Olive oil - Technical sheet\.pdf$/)] },
  ]);
});

test('fills the category from a suggestion', async () => {
  await fillNewForm();
  await fillField('Category', 'oi');
  await pressButton('Oils', 'radio');
  await saveForm();
  expect((await getNewProduct()).category).toBe('Oils');
});

test('returns to the catalog after deleting the product', async () => {
  await openStoredForm();
  await pressButton('Delete product');
  await pressButton('Delete');
  expect(await screen.findByRole('heading', { name: 'No products yet' })).toBeOnTheScreen();
});

test('says that orders keep an ordered product, and archives it', async () => {
  await insertOrder(dependencies, { supplierId, lines: [{ productId }] });
  await openStoredForm();
  await pressButton('Delete product');
  expect(await screen.findByText(/Your orders and analyses still show it/)).toBeOnTheScreen();
  await pressButton('Delete');
  expect((await getProductDetails(dependencies, productId)).isArchived).toBe(true);
});
