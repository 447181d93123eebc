import { screen } from '@testing-library/react-native';
import { insertOrder } from '../../../../test/builders/orders';
import { insertSupplier } from '../../../../test/builders/suppliers';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';

async function chooseDates(...dayLabels) {
  await pressButton('Last 12 months');
  await pressButton('Choose dates…');
  for (const label of dayLabels) await pressButton(label);
  await pressButton('Done');
}

beforeEach(async () => {
  const dependencies = await createTestDependencies();
  const firstSupplierId = await insertSupplier(dependencies, { name: 'Frantoio' });
  const secondSupplierId = await insertSupplier(dependencies, { name: 'Cantina' });
  await insertOrder(dependencies, { supplierId: firstSupplierId, status: 'signed', lines: [{ quantity: 3 }] });
  await insertOrder(dependencies, { supplierId: secondSupplierId, status: 'sent', lines: [{ quantity: 2 }] });
  await renderApp(dependencies);
  await openTab('Orders');
  await pressButton('More actions');
  await pressButton('Sales summary');
});

test('totals the orders of every supplier', async () => {
  expect(await screen.findByText('€61.00')).toBeOnTheScreen();
});

test('totals the orders of the chosen supplier', async () => {
  await pressButton('Supplier');
  await pressButton(/^Cantina/);

  expect(await screen.findByText('€24.40')).toBeOnTheScreen();
});

test('shows the empty state for dates without sales', async () => {
  await chooseDates('4 January 2027', '6 January 2027');

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});

test('labels a period of one day with one date', async () => {
  await chooseDates('4 January 2027');

  expect(await screen.findByRole('button', { name: '4 Jan' })).toBeOnTheScreen();
});
