import { screen } from '@testing-library/react-native';
import { saveEventKind } from '@/services/eventKinds';
import { insertCustomer } from '../../../../test/builders/customers';
import { insertEvent } from '../../../../test/builders/events';
import { insertOrder } from '../../../../test/builders/orders';
import { insertSupplier } from '../../../../test/builders/suppliers';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { fillField, openTab, pressButton, renderApp } from '../../../../test/renderApp';

let dependencies;
let customerId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  customerId = await insertCustomer(dependencies, { businessName: 'Bar Roma' });
});

async function openAnalyses() {
  await renderApp(dependencies);
  await openTab('Analyses');
}

async function limitDistance() {
  await pressButton(/Any distance/);
  await pressButton('10 km', 'radio');
}

test('does not request the location permission on opening', async () => {
  await openAnalyses();
  await screen.findByText('1 customer');

  expect(dependencies.permissionManager.statuses.location).toBe('requestable');
});

test('says how many customers the radius excludes for having no position', async () => {
  await openAnalyses();

  await limitDistance();

  expect(await screen.findByText('1 customer has no position and was left out.')).toBeOnTheScreen();
});

test('links to the system settings when location is denied', async () => {
  dependencies.permissionManager.statuses.location = 'denied';
  await openAnalyses();

  await pressButton('Open settings');

  expect(dependencies.permissionManager.openSettingsCount).toBe(1);
});

test('applies the radius after Retry finds a position', async () => {
  dependencies.locationProvider.position = null;
  await openAnalyses();
  await limitDistance();
  await screen.findByText(/Your position couldn’t be found/);

  dependencies.locationProvider.position = { lat: 44, lon: 11 };
  await pressButton('Retry');

  expect(await screen.findByText('No customers match')).toBeOnTheScreen();
});

test('disables the distance filter after a denial on another tab', async () => {
  await openAnalyses();
  await openTab('Customers');
  dependencies.permissionManager.statuses.location = 'denied';

  await openTab('Analyses');

  expect(await screen.findByRole('button', { name: /Any distance/ })).toBeDisabled();
});

test('measures from the new position when the tab is opened again', async () => {
  await insertCustomer(dependencies, { businessName: 'Caffè Milano', pin: { lat: 45, lon: 9, isApproximate: false } });
  await openAnalyses();
  await limitDistance();
  await screen.findByText('No customers match');
  await openTab('Customers');
  dependencies.locationProvider.position = { lat: 45, lon: 9 };

  await openTab('Analyses');

  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
});

test('clears the filters that match no customer', async () => {
  await openAnalyses();
  await limitDistance();

  await pressButton('Clear filters');

  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
});

test('does not say "No orders yet" of a customer who only lacks orders from the chosen supplier', async () => {
  await insertOrder(dependencies, { customerId });
  await insertSupplier(dependencies, { name: 'Cantina Nuova' });
  await openAnalyses();

  await pressButton('Supplier');
  await pressButton('Cantina Nuova');

  expect(await screen.findByText('No orders from this supplier')).toBeOnTheScreen();
});

test('stops filtering by a kind that has been deleted', async () => {
  await insertEvent(dependencies, { customerId });
  await saveEventKind(dependencies, { id: 'tasting', name: 'Tasting' });
  await openAnalyses();
  await pressButton('Events by kind', 'radio');
  await pressButton('Kind');
  await pressButton('Tasting');
  await screen.findByText('No customers match');

  await openTab('Settings');
  for (const name of [/Event kinds/, 'Tasting', 'Delete kind', 'Delete', 'Back']) await pressButton(name);
  await openTab('Analyses');

  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
});

test('says when the last date comes from a draft', async () => {
  await insertOrder(dependencies, { customerId, orderDate: '2026-10-02' });

  await openAnalyses();

  expect(await screen.findByText('Draft order 2 Oct 2026 · 100 days')).toBeOnTheScreen();
});

test('rejects a fractional day count at its field', async () => {
  await openAnalyses();
  await pressButton('Other…', 'radio');

  await fillField('Days', '1.5');
  await pressButton('Done');

  expect(await screen.findByText('Enter a whole number from 0 to 9,999.')).toBeOnTheScreen();
});

test('leaves a deselected customer out of the planned round', async () => {
  await insertCustomer(dependencies, { businessName: 'Caffè Milano' });
  await openAnalyses();

  await pressButton('Plan a round');
  await pressButton(/Caffè Milano/, 'checkbox');
  await pressButton('Continue with 1 stop');
  await pressButton('Create round');

  expect(await dependencies.database.execute('SELECT customer_id AS id FROM round_stops')).toEqual([
    { id: customerId },
  ]);
});
