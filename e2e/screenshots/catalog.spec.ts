import { createZipFile, openDemoProduct, openMediaImport } from '../support/catalog';
import { createFile } from '../support/importFiles';
import { test } from '../support/screenshots';

test('catalog tab', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.openTab('Catalog');
  await capture('catalog-list');
  await app.pressButton('Show as an image grid');
  await capture('catalog-grid');
  await app.pressButton('Import');
  await capture('catalog-import-menu');
  await app.pressButton('Close');
  await app.pressButton(/\d+ products$/);
  await capture('catalog-suppliers');
  await app.pressButton('Close');
  await app.fillFields({ 'Name or code': 'zzz' });
  await capture('catalog-no-match');
  await app.pressButton('Clear filters');
  await app.setSimulator({ failingSql: 'FROM products WHERE id' });
  await app.pressButton(/Extra virgin olive oil 750 ml/);
  await capture('product-error');
});

test('first product', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Catalog');
  await app.pressButton('Add your first supplier');
  await app.fillFields({ Name: 'Frantoio Valverde' });
  await app.pressButton('Save');
  await app.getButton('Add a product').waitFor();
  await capture('catalog-no-products');
  await app.pressButton('Add a product');
  await capture('product-form-new');
  await app.fillFields({ Name: 'Gift box with three oils and a ceramic cruet', Code: 'GB-3', 'Unit price': '1249' });
  await app.pressButton('Save');
  await app.pressButton(/Gift box/);
  await capture('product-without-media');
});

test('product detail', async ({ app, capture, page }) => {
  await openDemoProduct(app);
  await capture('product-detail');
  await app.pressButton('Photo 3 of 5', 'radio');
  await app.pressButton('Enlarge photo 3');
  await capture('product-full-screen');
  await app.pressButton('Close');
  await app.pressButton(/Technical sheet/);
  await page.locator('canvas').waitFor();
  await capture('product-sheet');
});

test('product form', async ({ app, capture }) => {
  await openDemoProduct(app);
  await app.pressButton('Edit product');
  await capture('product-form');
  await app.pressButton('Photo 2 of 5');
  await capture('product-image-menu');
  await app.pressButton('Close');
  await app.setSimulator({ deniedPermissions: ['camera'] });
  await app.pressButton(/Add photos/);
  await app.pressButton('Take a photo');
  await capture('product-camera-denied');
  await app.pressButton('Not now');
  await app.pressButton('Delete product');
  await capture('product-delete');
  await app.pressButton('Cancel');
  await app.pressButton(/^Technical sheet/);
  await capture('product-sheet-menu');
  await app.chooseFiles('Replace', createFile('sheet.pdf', '<html>'));
  await capture('product-sheet-rejected');
});

test('archived product, from an order', async ({ app, capture }) => {
  await app.open({ isDemo: true });
  await app.openTab('Orders');
  await app.pressButton(/Draft$/);
  await app.pressButton(/ × /);
  await app.pressButton(/Photos and/);
  await app.pressButton('Edit product');
  await app.pressButton('Delete product');
  await app.pressButton('Delete');
  await app.pressButton(/Photos and/);
  await app.getButton('Restore').waitFor();
  await capture('product-archived');
});

test('photo and sheet import', async ({ app, capture, page }) => {
  await app.open({ isDemo: true });
  await app.openTab('Catalog');
  await openMediaImport(app);
  await capture('media-import-intro');
  await app.chooseFiles('Choose files', createFile('photos.zip', 'truncated'));
  await capture('media-import-damaged');
  await app.pressButton('Close');
  await openMediaImport(app);
  const image = await app.createImageFile('OL-750.png', { width: 3000, height: 3000 });
  const files = [
    ...Array.from({ length: 99 }, (_, index) => ({ ...image, name: `photos/SG-340_${index + 1}.png` })),
    { ...image, name: 'photos/IMG_0412.JPG' },
    createFile('sheets/OL-750.pdf', '%PDF-1.4'),
    createFile('sheets/PA-512.pdf', '<html>'),
  ];
  await app.chooseFiles('Choose files', createZipFile('Valverde 2027.zip', files));
  await app.getButton('Import 100 files').waitFor();
  await capture('media-import-preview');
  await app.pressButton('Import 100 files');
  await page.getByText(/^[1-9]\d?%$/).waitFor();
  await capture('media-import-progress');
  await page.getByText(/^Import finished$/).waitFor({ timeout: 180_000 });
  await capture('media-import-result');
});
