import { screen } from '@testing-library/react-native';
import { insertCustomer } from '../../../../test/builders/customers';
import { insertEvent } from '../../../../test/builders/events';
import { insertOrder } from '../../../../test/builders/orders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { pressButton, renderApp } from '../../../../test/renderApp';

const CONTACT_FIELDS = {
  contactName: 'Ada Rossi',
  address: 'Via Roma 1',
  postalCode: '40121',
  city: 'Bologna',
  phone: '051 000 0000',
  email: 'ada@example.com',
  vatNumber: '01234567890',
  notes: 'Closed on Mondays',
  pin: { lat: 44.5, lon: 11.3, isApproximate: false },
};

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function openCustomer() {
  await renderApp(dependencies);
  await pressButton(/Alimentari Centrale/);
  await screen.findByRole('button', { name: 'New order' });
}

test('shows the contact information and notes', async () => {
  await insertCustomer(dependencies, CONTACT_FIELDS);

  await openCustomer();

  const expectedTexts = ['Via Roma 1, 40121 Bologna', 'Ada Rossi', 'VAT number 01234567890', 'Closed on Mondays'];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shows the pin on the mini map', async () => {
  await insertCustomer(dependencies, CONTACT_FIELDS);

  await openCustomer();

  expect(screen.getAllByTestId('map-pin')).toHaveLength(1);
});

test('shows a notice in place of the map without a Maps key', async () => {
  dependencies.PinMapView = null;
  await insertCustomer(dependencies, CONTACT_FIELDS);

  await openCustomer();

  expect(screen.getByText(/map isn’t available/)).toBeOnTheScreen();
});

test('shows the distance when the location permission is already granted', async () => {
  dependencies.permissionManager.statuses.location = 'granted';
  await insertCustomer(dependencies, CONTACT_FIELDS);

  await openCustomer();

  expect(await screen.findByText('Bologna · 3.1 km away')).toBeOnTheScreen();
});

test('does not prompt for the location permission', async () => {
  await insertCustomer(dependencies, CONTACT_FIELDS);

  await openCustomer();

  expect(dependencies.permissionManager.statuses.location).toBe('requestable');
});

test.each([
  ['Navigate', 'maps://?daddr=44.500000,11.300000'],
  ['Call', 'tel:0510000000'],
  ['ada@example.com', 'mailto:ada@example.com'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  await insertCustomer(dependencies, CONTACT_FIELDS);
  await openCustomer();

  await pressButton(buttonName);

  expect(dependencies.urlOpener.openedUrls).toEqual([expectedUrl]);
});

test.each([
  ['Navigate', /No maps app/],
  ['Call', /can’t make calls/],
])('%s shows a message when no app handles its URL', async (buttonName, expectedMessage) => {
  dependencies.urlOpener.hasHandler = false;
  await insertCustomer(dependencies, CONTACT_FIELDS);
  await openCustomer();

  await pressButton(buttonName);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each(['Navigate', 'Call'])('disables %s without its data', async (name) => {
  await insertCustomer(dependencies);

  await openCustomer();

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

describe('with a history', () => {
  beforeEach(async () => {
    const customerId = await insertCustomer(dependencies, CONTACT_FIELDS);
    await insertOrder(dependencies, { customerId, status: 'signed', orderDate: '2027-01-04' });
    await insertOrder(dependencies, { customerId });
    await insertEvent(dependencies, { customerId, text: 'Wants the organic range' });
    await insertOrder(dependencies, { customerId: await insertCustomer(dependencies, { businessName: 'Other' }) });
  });

  test("counts the customer's orders and events", async () => {
    await openCustomer();

    expect(screen.getByRole('tab', { name: 'Orders · 2' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Events · 1' })).not.toBeSelected();
  });

  test("lists only the customer's orders", async () => {
    await openCustomer();

    expect(await screen.findAllByText(/^No\. \d+ · /)).toHaveLength(2);
  });

  test('offers to repeat the last order without a further tap', async () => {
    await openCustomer();

    expect(await screen.findByText('Repeat last order')).toBeOnTheScreen();
  });

  test('shows the timeline on the Events tab', async () => {
    await openCustomer();

    await pressButton('Events · 1', 'tab');

    expect(await screen.findByText('Wants the organic range')).toBeOnTheScreen();
  });

  test('opens with at most 8 SQL statements', async () => {
    await renderApp(dependencies);
    await screen.findByText('Alimentari Centrale');
    dependencies.sqlDriver.statementCount = 0;

    await pressButton(/Alimentari Centrale/);
    await screen.findByText('Repeat last order');
    await screen.findByText('Order history');

    expect(dependencies.sqlDriver.statementCount).toBeLessThanOrEqual(8);
  });
});
