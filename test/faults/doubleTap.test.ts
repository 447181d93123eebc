import { fireEvent, screen } from '@testing-library/react-native';
import { createBackupZip } from '../builders/backups';
import { insertCustomer } from '../builders/customers';
import { getInstantInMinutes, insertEvent } from '../builders/events';
import { insertOrder } from '../builders/orders';
import { insertRound } from '../builders/rounds';
import { createTestDependencies } from '../createTestDependencies';
import { fillField, openTab, pressButton, renderApp, runInteraction } from '../renderApp';
import { createFaultInjector } from './faultInjector';

let dependencies;
let injector;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  const customerId = await insertCustomer(dependencies);
  const { supplierId } = await insertOrder(dependencies, { customerId, status: 'signed' });
  await insertOrder(dependencies, { customerId, supplierId });
  await insertRound(dependencies, { stops: [{ name: 'Bar Roma' }] });
  await insertEvent(dependencies, { customerId, reminderAt: getInstantInMinutes(dependencies, 60) });
  injector = createFaultInjector(dependencies);
  await renderApp(injector.adapters);
});

afterEach(() => jest.restoreAllMocks());

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

function selectDocument(name, content) {
  dependencies.documentPicker.nextSelection = [{ name, path: dependencies.fileStorage.addTemporaryFile(content) }];
}

/** `fireEvent` skips an unmounted element, whereas a phone keeps a screen tappable while it slides away. */
async function findPressHandler(name) {
  let element = (await screen.findAllByRole('button', { name })).at(-1);
  while (!element.props.onPress) element = element.parent;
  return element.props.onPress;
}

/**
 * Taps the button twice at once, and again when its action has finished. Expects one statement that matches
 * `writePattern`, none that is rolled back, and the screen that has `destinationButton`.
 */
async function expectSingleAction({ button, writePattern, destinationButton }) {
  // React Navigation logs a `goBack` that has no screen to return to.
  const logError = jest.spyOn(console, 'error');
  const pressHandler = await findPressHandler(button);
  injector.armFault(null);

  await runInteraction(() => [pressHandler(), pressHandler()]);
  await screen.findByRole('button', { name: destinationButton });
  await runInteraction(() => void pressHandler());

  const statements = injector.getOperationNames();
  expect(statements.filter((sql) => writePattern.test(sql))).toHaveLength(1);
  expect(statements).not.toContain('ROLLBACK');
  expect(screen.getByRole('button', { name: destinationButton })).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalledWith(expect.stringContaining('was not handled by any navigator'));
}

describe('repeated taps act once on', () => {
  test('Save in the customer form', async () => {
    await pressButtons(/Alimentari Centrale/, 'Edit customer');
    await fillField('Business name', 'Bar Sport');

    await expectSingleAction({ button: 'Save', writePattern: /INTO customers/, destinationButton: 'Edit customer' });
  });

  test('Save in the pin editor', async () => {
    await pressButtons(/Alimentari Centrale/, 'Add a pin on the map');
    await fillField('Coordinates', '44.5, 11.3');

    await expectSingleAction({
      button: 'Save pin',
      writePattern: /UPDATE customers/,
      destinationButton: 'Edit customer',
    });
  });

  test('Save in the event form', async () => {
    await pressButtons(/Alimentari Centrale/, 'New event');
    await fillField('Notes', 'Tasting');

    await expectSingleAction({ button: 'Save event', writePattern: /INTO events/, destinationButton: 'Edit customer' });
  });

  test("Save in a customer's trade terms", async () => {
    await pressButtons(/Alimentari Centrale/, /Trade terms/, /No terms set/);
    await fillField('Payment terms', '30 days');

    await expectSingleAction({ button: 'Save', writePattern: /INTO trade_terms/, destinationButton: /30 days/ });
  });

  test('Save in the postpone sheet', async () => {
    await pressButtons(/1 reminder/, 'Postpone', 'Choose a date and time…');

    await expectSingleAction({ button: 'Save', writePattern: /SET reminder_at/, destinationButton: 'Postpone' });
  });

  test('Repeat last order', async () => {
    await pressButton(/Alimentari Centrale/);

    await expectSingleAction({ button: /Repeat last order/, writePattern: /INTO orders/, destinationButton: 'Sign' });
  });

  test('Import of a customer list', async () => {
    selectDocument('list.csv', 'name\nBar Sport');
    await pressButtons('More actions', 'Import customers', 'Choose a file');

    await expectSingleAction({
      button: 'Import 1 customer',
      writePattern: /INTO customers/,
      destinationButton: 'New customer',
    });
  });

  test('Import of a price list', async () => {
    const products = await dependencies.database.execute('SELECT code FROM products');
    selectDocument('list.csv', ['code;price', ...products.map(({ code }) => `${code};12`)].join('\n'));
    await openTab('Catalog');
    await pressButtons('Import', 'Price list', 'Choose a file');

    await expectSingleAction({
      button: 'Import 2 products',
      writePattern: /INTO import_mappings/,
      destinationButton: 'New product',
    });
  });

  test('Save in the product form', async () => {
    await openTab('Catalog');
    await pressButton('New product');
    await fillField('Name', 'Vinegar');
    await fillField('Code', 'AC-1');
    await fillField('Unit price', '3');

    await expectSingleAction({ button: 'Save', writePattern: /INTO products/, destinationButton: 'New product' });
  });

  describe('a draft:', () => {
    beforeEach(async () => {
      await openTab('Orders');
      await pressButton(/No\. 2/);
    });

    test('Save', async () => {
      await expectSingleAction({
        button: 'Save',
        writePattern: /UPDATE orders SET.*notes/,
        destinationButton: /No\. 1/,
      });
    });

    test('Save in its terms', async () => {
      await pressButton(/Terms and delivery address/);
      await fillField('Payment terms', '30 days');

      await expectSingleAction({
        button: 'Save',
        writePattern: /UPDATE orders SET.*payment_terms/,
        destinationButton: 'Sign',
      });
    });

    test('Done in its line sheet', async () => {
      await pressButton(/Olive oil/);
      await fillField('Discount', '10');

      await expectSingleAction({ button: 'Done', writePattern: /UPDATE order_lines/, destinationButton: /−10%/ });
    });

    test('Confirm of its signature', async () => {
      await pressButtons('Sign', 'Signature pad');

      await expectSingleAction({ button: 'Confirm', writePattern: /writeBase64/, destinationButton: /Share/ });
    });
  });

  describe('a round:', () => {
    beforeEach(() => openTab('Rounds'));

    test('Create round', async () => {
      await pressButton('New round');

      await expectSingleAction({
        button: 'Create round',
        writePattern: /INTO rounds/,
        destinationButton: 'Add customers',
      });
    });

    test('Save in its times sheet', async () => {
      await pressButtons(/Bologna centre/, 'More actions', 'Change all times');

      await expectSingleAction({ button: 'Save', writePattern: /INTO rounds/, destinationButton: 'More actions' });
    });

    test('Add in its customer picker', async () => {
      await pressButtons(/Bologna centre/, 'Add customers');
      await runInteraction(() => fireEvent.changeText(screen.getAllByRole('searchbox').at(-1), 'Alimentari'));
      await pressButton(/Alimentari Centrale/, 'checkbox');

      await expectSingleAction({
        button: 'Add 1 customer',
        writePattern: /INTO round_stops/,
        destinationButton: 'More actions',
      });
    });
  });

  describe('settings:', () => {
    beforeEach(() => openTab('Settings'));

    test('Save in the supplier form', async () => {
      await pressButtons(/Suppliers/, 'New supplier');
      await fillField('Name', 'Cantina Rossi');

      await expectSingleAction({ button: 'Save', writePattern: /INTO suppliers/, destinationButton: /Cantina Rossi/ });
    });

    test("Save in the agent's details", async () => {
      await pressButton(/Add your name/);
      await fillField('Agent name', 'Giulia Neri');

      await expectSingleAction({ button: 'Save', writePattern: /INTO settings/, destinationButton: /Giulia Neri/ });
    });

    test('Save in the default VAT sheet', async () => {
      await pressButton(/Default VAT/);
      await fillField('Default VAT', '4');

      await expectSingleAction({ button: 'Save', writePattern: /INTO settings/, destinationButton: '4%' });
    });

    test('Save in the event kind sheet', async () => {
      await pressButtons(/Event kinds/, 'New kind');
      await fillField('Name', 'Tasting');

      await expectSingleAction({ button: 'Save', writePattern: /INTO event_kinds/, destinationButton: /Tasting/ });
    });

    test('Replace in the backup import', async () => {
      selectDocument('backup.zip', await createBackupZip(dependencies));
      await pressButtons('Import backup', 'Choose backup file');
      await pressButton('Replace all data');

      await expectSingleAction({ button: 'Replace', writePattern: /^ATTACH/, destinationButton: 'New customer' });
    });
  });
});
