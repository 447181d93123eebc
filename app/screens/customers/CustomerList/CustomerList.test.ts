import { screen } from '@testing-library/react-native';
import { insertCustomer } from '../../../../test/builders/customers';
import { insertEvent } from '../../../../test/builders/events';
import { insertOrder } from '../../../../test/builders/orders';
import { changeAppState } from '../../../../test/changeAppState';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { fillField, pressButton, renderApp, waitUntilHidden } from '../../../../test/renderApp';

let dependencies;
let customerId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  dependencies.locationProvider.position = { lat: 44, lon: 11 };
  customerId = await insertCustomer(dependencies, { businessName: 'Shop A' });
  await insertCustomer(dependencies, { businessName: 'Shop B', pin: { lat: 45, lon: 11, isApproximate: true } });
  await insertCustomer(dependencies, { businessName: 'Shop C', pin: { lat: 44.01, lon: 11, isApproximate: false } });
});

async function findNames() {
  return (await screen.findAllByText(/^Shop /)).map(({ props }) => props.children);
}

async function sortByDistance() {
  await renderApp(dependencies);
  await pressButton('Nearest', 'radio');
}

test('shows the dates of the last order and the last event', async () => {
  await insertOrder(dependencies, { customerId, orderDate: '2026-12-21' });
  await insertEvent(dependencies, { customerId });

  await renderApp(dependencies);

  expect(await screen.findByLabelText('Last order 21 Dec 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last event 10 Jan')).toBeOnTheScreen();
});

test('narrows the list to the search', async () => {
  await renderApp(dependencies);
  await findNames();

  await fillField('Name, city or contact', 'shop b');

  await waitUntilHidden('Shop A');
  expect(await findNames()).toEqual(['Shop B']);
});

test('clears a search that matches nothing', async () => {
  await renderApp(dependencies);
  await fillField('Name, city or contact', 'bakery');

  await pressButton('Clear filters');

  expect(await findNames()).toHaveLength(3);
});

test('does not prompt for the location permission at launch', async () => {
  await renderApp(dependencies);
  await findNames();

  expect(dependencies.permissionManager.statuses.location).toBe('requestable');
});

test('does not read the position at launch, even with the permission', async () => {
  dependencies.permissionManager.statuses.location = 'granted';

  await renderApp(dependencies);
  await findNames();

  expect(dependencies.locationProvider.requestCount).toBe(0);
});

test('sorts by distance', async () => {
  await sortByDistance();
  await screen.findByText('1.1 km');

  expect(await findNames()).toEqual(['Shop C', 'Shop B', 'Shop A']);
});

test('marks the distance to an approximate pin', async () => {
  await sortByDistance();

  expect(await screen.findByText('≈ 111 km')).toBeOnTheScreen();
});

test('measures from the new position after a return to the foreground', async () => {
  await sortByDistance();
  await screen.findByText('1.1 km');
  dependencies.locationProvider.position = { lat: 44.03, lon: 11 };

  await changeAppState('active');

  expect(await screen.findByText('2.2 km')).toBeOnTheScreen();
});

test('retries after a missing position fix', async () => {
  dependencies.locationProvider.position = null;
  await sortByDistance();
  await screen.findByText(/position can’t be found/);
  dependencies.locationProvider.position = { lat: 44, lon: 11 };

  await pressButton('Retry');

  expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
});

describe('with location denied', () => {
  beforeEach(async () => {
    dependencies.permissionManager.statuses.location = 'denied';
    await sortByDistance();
  });

  test('gives the reason and keeps the name order', async () => {
    expect(await screen.findByText(/needs your position/)).toBeOnTheScreen();
    expect(await findNames()).toEqual(['Shop A', 'Shop B', 'Shop C']);
  });

  test('opens the system settings', async () => {
    await pressButton('Open settings');

    expect(dependencies.permissionManager.openSettingsCount).toBe(1);
  });

  test('recovers when the permission is granted in the settings', async () => {
    dependencies.permissionManager.statuses.location = 'granted';

    await changeAppState('active');

    expect(await screen.findByText('1.1 km')).toBeOnTheScreen();
  });

  test('keeps the reason when Android reports the denial as requestable', async () => {
    dependencies.permissionManager.statuses.location = 'requestable';

    await changeAppState('active');

    expect(screen.getByText(/needs your position/)).toBeOnTheScreen();
  });
});
