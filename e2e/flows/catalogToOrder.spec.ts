import { expect, test } from '../support/app';
import { createZipFile, openMediaImport, readImageSize } from '../support/catalog';
import { createFile } from '../support/importFiles';
import { openFirstPicker } from '../support/mainJob';

const PRICE_LIST = [
  'code;name;category;price;unit;vat',
  'OL/750;Olive oil 750 ml;Oils;12,90;bottle;4',
  'CAFFÈ;Espresso beans 1 kg;Coffee;18,00;bag;22',
].join('\r\n');

test('an agent imports a price list and its photos, then orders from the image grid', async ({ app }) => {
  await app.open();
  await app.pressButton('Add your first customer');
  await app.fillFields({ 'Business name': 'Alimentari Centrale' });
  await app.pressButton('Save');
  await app.openTab('Catalog');
  await app.pressButton('Add your first supplier');
  await app.fillFields({ Name: 'Frantoio Valverde' });
  await app.pressButton('Save');

  await app.pressButton('Import a price list');
  await app.chooseFiles('Choose a file', createFile('prices.csv', PRICE_LIST));
  await app.pressButton('Import 2 products');

  const archive = createZipFile('photos.zip', [
    await app.createImageFile('Photos/OL_750_2.png', { width: 200, height: 100 }),
    await app.createImageFile('Photos/OL_750.PNG', { width: 300, height: 400 }),
    await app.createImageFile('Photos/caffè.png'.normalize('NFD')),
    await app.createImageFile('Photos/IMG_0412.png'),
    createFile('__MACOSX/Photos/._OL_750.PNG', 'metadata'),
  ]);
  await openMediaImport(app);
  await app.chooseFiles('Choose files', archive);
  await expect(app.getText('No product has this code')).toBeVisible();
  await app.pressButton('Import 3 files');
  await expect(app.getText('3 files added')).toBeVisible();
  await app.pressButton('Done');

  await openMediaImport(app);
  await app.chooseFiles('Choose files', archive);
  await expect(app.getText('There is nothing new to import in these files.')).toBeVisible();
  await app.pressButton('Done');

  await openFirstPicker(app);
  await app.pressButton('Show as an image grid');
  await app.getButton('Show as a list').waitFor();
  const productTile = app.getButton(/^Olive oil 750 ml/);
  expect(await readImageSize(productTile)).toEqual([300, 400]);
  await productTile.click();
  await app.fillFields({ Quantity: '10' });
  await app.pressButton('Photos and technical sheet');
  await expect(app.getText('1 / 2')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Add to order');

  await expect(app.getText('€134.16')).toBeVisible();
});
