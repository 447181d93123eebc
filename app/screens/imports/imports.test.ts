import { screen } from '@testing-library/react-native';
import { insertCustomer } from '../../../test/builders/customers';
import { insertProduct } from '../../../test/builders/products';
import { insertSupplier } from '../../../test/builders/suppliers';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { fillField, openTab, pressButton, renderApp } from '../../../test/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function chooseFile(content) {
  const path = dependencies.fileStorage.addTemporaryFile(content);
  dependencies.documentPicker.nextSelection = [{ name: 'list.csv', path }];
  return pressButton('Choose a file');
}

describe('price list', () => {
  beforeEach(async () => {
    await insertProduct(dependencies, await insertSupplier(dependencies), { code: 'A1', unitPrice: 10 });
    await renderApp(dependencies);
    await openTab('Catalog');
    await pressButton('Import');
    await pressButton('Price list');
  });

  function listProducts() {
    return dependencies.database.execute(
      'SELECT code, name, unit_price_cents AS cents, vat_percent AS vat FROM products ORDER BY code'
    );
  }

  async function submitImport(label) {
    await pressButton(label);
    await screen.findByText(/products? imported/);
  }

  test('counts new, updated and skipped rows', async () => {
    await chooseFile('code;price\nA1;1\nA2;1\nA3;1\nA4;free');
    const tiles = await screen.findAllByRole('status');
    expect(tiles.map((tile) => tile.props['aria-label'])).toEqual(['New: 2', 'Updated: 1', 'Skipped: 1']);
  });

  test('filters the rows whose price changes', async () => {
    await chooseFile('code;name;price\nA1;Oil;12\nA2;Salt;1');
    await pressButton('Price changes', 'radio');
    expect(screen.getByText('A1 · was €10.00')).toBeOnTheScreen();
    expect(screen.queryByText('Salt')).toBeNull();
  });

  test('decodes the file with one tap on an encoding', async () => {
    await chooseFile(Buffer.from('code;name;price\nA1;Tiramis\xF9;1\nA2;d\x92olio;1', 'latin1'));
    await pressButton(/Western European$/);
    expect(await screen.findByText('d’olio')).toBeOnTheScreen();
  });

  test('imports the price column that the user chooses', async () => {
    await chooseFile('code;Sale price;Regular price\nA1;1;2');
    await pressButton('Choose columns');
    await pressButton(/^Price/);
    await pressButton(/^Regular price/);
    await pressButton('Apply');
    await submitImport('Import 1 product');
    expect(await listProducts()).toMatchObject([{ cents: 200 }]);
  });

  test('reads an ambiguous price as the user answers', async () => {
    await chooseFile('code;price\nA1;1,800');
    await pressButton(/^1800/);
    expect(await screen.findByText('€1,800.00')).toBeOnTheScreen();
  });

  test('rounds prices on request', async () => {
    await chooseFile('code;price\nA1;0.195');
    await pressButton('Round');
    await submitImport('Import 1 product');
    expect(await listProducts()).toMatchObject([{ cents: 20 }]);
  });

  test('imports only the VAT codes that the user assigns a rate', async () => {
    await chooseFile('code;price;vat\nA1;1;R17\nA2;1;N4');
    await pressButton('Assign rates');
    await fillField('R17', '5,5');
    await pressButton('Apply');
    await submitImport('Import 1 product');
    expect(await listProducts()).toMatchObject([{ code: 'A1', vat: 5.5 }]);
  });

  test('asks before it archives the products that the list lacks', async () => {
    await chooseFile('code;price\nA2;1');
    await submitImport('Import 1 product');
    await pressButton('Archive 1 product');
    await pressButton('Cancel');
    expect(await dependencies.database.execute('SELECT code FROM products WHERE is_archived')).toEqual([]);
  });

  test('names the cause when the file is refused', async () => {
    await chooseFile('%PDF-1.7');
    expect(await screen.findByText('This is a PDF. Choose a CSV or Excel file.')).toBeOnTheScreen();
  });

  test('keeps the preview when the storage is full', async () => {
    await chooseFile('code;price\nA1;1');
    dependencies.sqlDriver.isDiskFull = true;
    await pressButton('Import 1 product');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 product' })).toBeOnTheScreen();
  });
});

test('imports duplicate customers on request', async () => {
  await insertCustomer(dependencies, { businessName: 'Bar Sport' });
  await renderApp(dependencies);
  await pressButton('More actions');
  await pressButton('Import customers');
  await chooseFile('name\nBar Sport');
  await pressButton('Import anyway');
  await pressButton('Import 1 customer');
  await screen.findByText('1 customer imported');
  expect(await dependencies.database.execute('SELECT id FROM customers')).toHaveLength(2);
});
