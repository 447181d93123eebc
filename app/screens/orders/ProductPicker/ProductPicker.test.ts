import { fireEvent, screen } from '@testing-library/react-native';
import { getFormatter } from '@/domain/formatter';
import { insertLongDraft, insertOrder } from '../../../../test/builders/orders';
import { insertProduct } from '../../../../test/builders/products';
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

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

afterEach(() => jest.restoreAllMocks());

async function openDraftPicker() {
  await renderApp(dependencies);
  await openTab('Orders');
  await pressButton('Draft');
  await pressButton('Add products');
  await screen.findByText('Review order');
}

async function submitSearch(text) {
  await fillField('Name or code', text);
  await runInteraction(() =>
    fireEvent(screen.getByLabelText('Name or code'), 'submitEditing', { nativeEvent: { text } })
  );
}

describe('with a past purchase', () => {
  beforeEach(async () => {
    const { customerId, supplierId } = await insertOrder(dependencies, { lines: [] });
    const productId = await insertProduct(dependencies, supplierId, { code: 'SG-180', name: 'Pesto', vatPercent: 0 });
    await insertProduct(dependencies, supplierId, { code: 'RS-100', name: 'Rice' });
    const lines = [{ productId, quantity: 18, discountPercent: 50, additionalDiscountPercents: [10] }];
    await insertOrder(dependencies, { customerId, supplierId, status: 'sent', lines });
    await openDraftPicker();
    await screen.findByText('Rice');
  });

  test('"Bought before" lists only the purchase', async () => {
    await pressButton(/Bought before/, 'radio');

    await waitUntilHidden('Rice');
    expect(screen.getByText('SG-180 · last time 18, −50+10%')).toBeOnTheScreen();
  });

  test('"Bought before" adds the last quantity and discount in one tap', async () => {
    await pressButton(/Bought before/, 'radio');

    await pressButton('Add 18 × Pesto');

    expect(await screen.findByText('€81.00')).toBeOnTheScreen();
  });

  test('an exact code and Enter adds the product and clears the search', async () => {
    await submitSearch('rs-100');

    expect(await screen.findByText('€12.20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name or code').props.value).toBe('');
  });

  test('other text and Enter stays a search, with its result count', async () => {
    await submitSearch('RS-1');

    expect(await screen.findByText('1 product')).toBeOnTheScreen();
    expect(screen.getByText('0 lines · VAT included')).toBeOnTheScreen();
  });

  test('stepping a line to zero removes it', async () => {
    await pressButton('Add Rice');

    await pressButton('Reduce Rice');

    expect(await screen.findByText('0 lines · VAT included')).toBeOnTheScreen();
  });

  test('a failed step shows the error and adds nothing', async () => {
    dependencies.sqlDriver.isDiskFull = true;

    await pressButton('Add Rice');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByText('0 lines · VAT included')).toBeOnTheScreen();
  });
});

test('offers a search over a long list of categories', async () => {
  const { supplierId } = await insertOrder(dependencies, { lines: [] });
  for (let index = 100; index < 300; index++) {
    await insertProduct(dependencies, supplierId, { name: `Item ${index}`, category: `Group ${index}` });
  }
  await openDraftPicker();

  await pressButton(/Categories/);
  await fillField('Search categories', '287');
  await pressButton('Group 287');

  expect(await screen.findByText('Item 287')).toBeOnTheScreen();
});

test('refuses line 2,001 with a message that states the limit', async () => {
  const { supplierId } = await insertLongDraft(dependencies, 2000);
  await insertProduct(dependencies, supplierId, { name: 'Anchovies' });
  await openDraftPicker();

  await pressButton('Add Anchovies');

  expect(await screen.findByText('An order can have at most 2,000 lines.')).toBeOnTheScreen();
});

describe('one tap on + in a 200-line order', () => {
  let resultSizes = [];

  async function stepSecondLine() {
    await pressButton('Add Item 0002');
    await screen.findByText('€20,102.00');
  }

  beforeEach(async () => {
    const openConnection = dependencies.sqlDriver.open;
    dependencies.sqlDriver.open = async (databaseName) => {
      const connection = await openConnection(databaseName);
      async function execute(sql, params) {
        const rows = await connection.execute(sql, params);
        resultSizes.push(rows.length);
        return rows;
      }
      return { ...connection, execute };
    };
    await insertLongDraft(dependencies, 200);
    await openDraftPicker();
    await screen.findByLabelText('Add Item 0003');
  });

  test('re-renders only that row and the total', async () => {
    // Every row formats its own, distinct price when it renders. The list is still mounting the later rows.
    const mountedRowCount = screen.getAllByText(/^Item \d+$/).length;
    const mountedPrices = Array.from({ length: mountedRowCount }, (_, index) => 100 * (index + 1));
    const formatMoney = jest.spyOn(getFormatter('en-IE'), 'formatMoney');

    await stepSecondLine();

    const formattedAmounts = formatMoney.mock.calls.map(([cents]) => cents);
    expect(formattedAmounts.filter((cents) => mountedPrices.includes(cents))).toEqual([200]);
  });

  test('reads no other line from the database', async () => {
    resultSizes = [];

    await stepSecondLine();

    expect(Math.max(...resultSizes)).toBe(1);
  });
});
