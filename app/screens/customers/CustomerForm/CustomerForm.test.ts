import { screen } from '@testing-library/react-native';
import { selectCustomer } from '@/database/customerRepository';
import { insertCustomer } from '../../../../test/builders/customers';
import { insertEvent } from '../../../../test/builders/events';
import { insertOrder } from '../../../../test/builders/orders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

const PIN = { lat: 44.5, lon: 11.3, isApproximate: false };

let dependencies;
let customerId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  customerId = await insertCustomer(dependencies, { address: 'Via Roma 1', city: 'Bologna', pin: PIN });
});

async function openForm() {
  await renderApp(dependencies);
  await pressButton(/Alimentari Centrale/);
  await pressButton('Edit customer');
}

async function saveField(label, text) {
  await openForm();
  await fillField(label, text);
  await pressButton('Save');
}

const selectStoredCustomer = () => selectCustomer(dependencies.database, customerId);

test('returns to the list after saving a new customer', async () => {
  await renderApp(dependencies);
  await pressButton('New customer');
  await fillField('Business name', 'Bar Sport');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Bar Sport/ })).toBeOnTheScreen();
});

test('requires a business name', async () => {
  await saveField('Business name', ' ');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.');
});

test('returns to the customer without a prompt when the address is unchanged', async () => {
  await saveField('Contact person', 'Ada Rossi');

  expect(await screen.findByText('Ada Rossi')).toBeOnTheScreen();
  expect(screen.queryByText('Is the pin still right?')).toBeNull();
});

test('removes the pin', async () => {
  await openForm();

  await pressButton('Remove the pin');
  await pressButton('Save');

  expect(await selectStoredCustomer()).toMatchObject({ pin: null });
});

describe('a changed address', () => {
  test('is saved with the old pin when the agent keeps it', async () => {
    await saveField('Address', 'Via Roma 2');

    await pressButton('Keep the pin');

    expect(await selectStoredCustomer()).toMatchObject({ address: 'Via Roma 2', pin: PIN });
  });

  test('in the same town opens the editor at the old pin', async () => {
    await saveField('Address', 'Via Roma 2');

    await pressButton('Check the pin');

    expect(await screen.findByLabelText('Coordinates')).toHaveDisplayValue('44.50000, 11.30000');
  });

  test('in another town opens the editor at that town', async () => {
    await saveField('City', 'Modena');

    await pressButton('Check the pin');

    expect(await screen.findByLabelText('Coordinates')).toHaveDisplayValue('44.64783, 10.92539');
  });
});

describe('deletion', () => {
  test('is refused with a message for a customer with orders', async () => {
    await insertOrder(dependencies, { customerId });
    await openForm();

    await pressButton('Delete customer');

    expect(await screen.findByText(/has orders, so they can’t be deleted/)).toBeOnTheScreen();
  });

  test('names the events that will be lost', async () => {
    await insertEvent(dependencies, { customerId });
    await insertEvent(dependencies, { customerId });
    await openForm();

    await pressButton('Delete customer');

    expect(await screen.findByText(/Their 2 events will be deleted too/)).toBeOnTheScreen();
  });

  test('keeps the customer when it is declined', async () => {
    await openForm();

    await pressButton('Delete customer');
    await pressButton('Cancel');

    expect(await selectStoredCustomer()).not.toBeNull();
  });

  test('returns to the list when it is confirmed', async () => {
    await openForm();

    await pressButton('Delete customer');
    await pressButton('Delete');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });
});
