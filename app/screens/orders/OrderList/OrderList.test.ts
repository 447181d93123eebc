import { screen, waitFor, within } from '@testing-library/react-native';
import { insertCustomer } from '../../../../test/builders/customers';
import { insertOrder } from '../../../../test/builders/orders';
import { insertSupplier } from '../../../../test/builders/suppliers';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { openTab, pressButton, renderApp } from '../../../../test/renderApp';

beforeEach(async () => {
  const dependencies = await createTestDependencies();
  const orders = [
    ['Bar Draft', { status: 'draft' }],
    ['Bar Sent', { status: 'sent', supplierId: await insertSupplier(dependencies, { name: 'Cantina Altacosta' }) }],
    ['Bar Unsent', { status: 'signed', orderDate: '2026-06-01' }],
  ];
  for (const [businessName, fields] of orders) {
    await insertOrder(dependencies, { customerId: await insertCustomer(dependencies, { businessName }), ...fields });
  }
  await renderApp(dependencies);
  await openTab('Orders');
});

function expectCustomerNames(expectedNames) {
  const getNames = () => screen.queryAllByText(/^Bar /).map((element) => element.props.children);
  return waitFor(() => expect(getNames().sort()).toEqual(expectedNames));
}

test.each([
  ['Status', 'Draft', ['Bar Draft']],
  ['Supplier', 'Cantina Altacosta', ['Bar Sent']],
  ['Date', 'Last year', ['Bar Unsent']],
])('filters by %s', async (chipLabel, optionLabel, expectedNames) => {
  await pressButton(new RegExp(`^${chipLabel}`));
  await pressButton(new RegExp(`^${optionLabel}`));

  await expectCustomerNames(expectedNames);
});

test('clears a filter that matches nothing', async () => {
  await pressButton(/^Status/);
  await pressButton(/^Cancelled/);

  await pressButton('Clear filters');

  await expectCustomerNames(['Bar Draft', 'Bar Sent', 'Bar Unsent']);
});

test('lists the unsent orders after one tap', async () => {
  await pressButton('Not sent yet');

  await expectCustomerNames(['Bar Unsent']);
});

test('shows this month’s signed amount before VAT', async () => {
  const tile = await screen.findByRole('button', { name: 'Jan, before VAT' });

  expect(await within(tile).findByText('€10.00')).toBeOnTheScreen();
});

test('shows the number of orders of a day', async () => {
  expect(await screen.findByText('2 orders')).toBeOnTheScreen();
});
