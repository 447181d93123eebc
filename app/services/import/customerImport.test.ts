import { selectCustomer } from '@/database/customerRepository';
import { listCustomerRows } from '@/domain/import/customerList';
import { createSource } from '@/domain/import/source';
import { createTask } from '@/domain/import/task';
import { insertCustomer } from '../../../test/builders/customers';
import { buildWorkbook } from '../../../test/builders/importFiles';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { importCustomers, previewCustomerImport } from './customerImport';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function planFile(content) {
  const source = createSource(Buffer.from(content));
  return (await previewCustomerImport(dependencies, { source, choices: {} }, createTask())).plan;
}

async function listCustomers() {
  const rows = await dependencies.database.execute('SELECT id FROM customers ORDER BY rowid');
  return Promise.all(rows.map(({ id }) => selectCustomer(dependencies.database, id)));
}

async function importFile(content, task = createTask()) {
  await importCustomers(dependencies, listCustomerRows(await planFile(content), false), task);
  return listCustomers();
}

test('stores every field, with postal codes and phone numbers as text', async () => {
  const content = `Ragione sociale;Referente;Indirizzo;CAP;Città;Telefono;E-mail;P. IVA;Note
Bar Sport;Anna;Via Roma 1;00184;Roma;+39 06 0012;anna@example.com;01234567890;Closed on Monday`;
  expect(await importFile(content)).toMatchObject([
    {
      businessName: 'Bar Sport',
      contactName: 'Anna',
      address: 'Via Roma 1',
      postalCode: '00184',
      city: 'Roma',
      phone: '+39 06 0012',
      email: 'anna@example.com',
      vatNumber: '01234567890',
      notes: 'Closed on Monday',
    },
  ]);
});

test('reads the postal code and phone number of a workbook as displayed', async () => {
  const rows = [
    ['Name', 'ZIP', 'Phone'],
    ['Bar Sport', { t: 'n', v: 184, z: '00000' }, 393331234567],
  ];
  expect(await importFile(buildWorkbook({ List: rows }))).toMatchObject([
    { postalCode: '00184', phone: '393331234567' },
  ]);
});

test('reads a single column of names that contain commas', async () => {
  expect(await importFile('Customer\nRossi, Mario\nBar Sport')).toMatchObject([
    { businessName: 'Rossi, Mario' },
    { businessName: 'Bar Sport' },
  ]);
});

test('skips a row without a business name', async () => {
  expect(await planFile('name;city\n;Bologna')).toMatchObject([{ rowNumber: 2, reason: 'missingName' }]);
});

test('keeps an invalid e-mail in the notes', async () => {
  expect(await importFile('name;email;notes\nBar Sport;ask Anna;VIP')).toMatchObject([
    { email: null, notes: 'VIP\nask Anna' },
  ]);
});

test('cancelling changes nothing', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(importFile('name\nBar Sport', createTask(controller))).rejects.toMatchObject({
    code: 'importCancelled',
  });
  expect(await listCustomers()).toEqual([]);
});

describe('pins', () => {
  test.each([
    ['coordinates', 'Bologna;44,5;-11.25', { lat: 44.5, lon: -11.25, isApproximate: false }],
    ['an unambiguous town', 'Bologna;;', { lat: 44.49381, lon: 11.33875, isApproximate: true }],
    ['a town and the coordinates 0, 0', 'Bologna;0;0', { lat: 44.49381, lon: 11.33875, isApproximate: true }],
    ['an ambiguous town', 'Castro;;', null],
    ['an unknown town', 'Atlantis;;', null],
  ])('sets the pin of a row with %s', async (_description, cells, pin) => {
    expect(await importFile(`name;city;lat;lon\nBar Sport;${cells}`)).toMatchObject([{ pin }]);
  });

  test.each(['91;11', '44.5;', 'north;east'])('skips a row with the coordinates %s', async (cells) => {
    expect(await planFile(`name;lat;lon\nBar Sport;${cells}`)).toMatchObject([{ reason: 'invalidCoordinates' }]);
  });

  test('imports without pins when the lookup is unavailable', async () => {
    dependencies.geocoder.isOffline = true;
    expect(await importFile('name;city\nBar Sport;Bologna')).toMatchObject([{ pin: null }]);
  });
});

describe('duplicates', () => {
  beforeEach(() =>
    insertCustomer(dependencies, { businessName: 'Caffè Roma S.r.l.', city: 'Modena', vatNumber: '0123' })
  );

  test.each([
    ['the same name and town in another spelling', 'CAFFE ROMA SRL;modena;', 'duplicate'],
    ['the same name and no town', 'Caffè Roma S.r.l.;;', 'duplicate'],
    ['the same VAT number and town', 'Bar Roma;Modena;IT 0123', 'duplicate'],
    ['the same name and VAT number in another town', 'Caffè Roma S.r.l.;Bologna;0123', 'new'],
  ])('classifies a row with %s', async (_description, line, status) => {
    expect(await planFile(`name;city;vat number\n${line}`)).toMatchObject([{ status }]);
  });

  test('does not match on a placeholder VAT number', async () => {
    expect(await planFile('name;vat number\nBar A;n/a\nBar B;n/a')).toMatchObject([
      { status: 'new' },
      { status: 'new' },
    ]);
  });

  test('names the earlier row of a customer that the file repeats', async () => {
    expect((await planFile('name\nBar Sport\nBar Sport'))[1]).toMatchObject({ duplicateOf: { rowNumber: 2 } });
  });

  test('importing a file twice adds its customers once', async () => {
    await importFile('name;city\nBar Sport;Bologna');
    expect(await importFile('name;city\nBar Sport;Bologna')).toHaveLength(2);
  });
});
