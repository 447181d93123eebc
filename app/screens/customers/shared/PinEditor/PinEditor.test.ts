import { fireEvent, screen } from '@testing-library/react-native';
import { selectCustomerPage } from '@/database/customerRepository';
import { insertCustomer } from '../../../../../test/builders/customers';
import { createTestDependencies } from '../../../../../test/createTestDependencies';
import { fillField, pressButton, renderApp, runInteraction } from '../../../../../test/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function selectStoredPin() {
  const [customer] = await selectCustomerPage(dependencies.database, '', { limit: 1, offset: 0 });
  return customer.pin;
}

describe('Locate in the customer form', () => {
  async function locateCity(city) {
    await renderApp(dependencies);
    await pressButton('Add your first customer');
    await fillField('Business name', 'Bar Sport');
    await fillField('City', city);
    await pressButton('Locate');
  }

  async function saveForm() {
    await pressButton('Done');
    await pressButton('Save');
  }

  test('stores a pin left at the centre of the town as approximate', async () => {
    await locateCity('Milano');

    await saveForm();

    expect(await selectStoredPin()).toEqual({ lat: 45.46427, lon: 9.18951, isApproximate: true });
  });

  test('stores a pin moved on the map as exact', async () => {
    await locateCity('Milano');
    const map = await screen.findByTestId('pin-map');

    await runInteraction(() => fireEvent(map, 'placePin', { lat: 45.47, lon: 9.2 }));
    await saveForm();

    expect(await selectStoredPin()).toEqual({ lat: 45.47, lon: 9.2, isApproximate: false });
  });

  test('lets the agent choose among towns that share the name', async () => {
    await locateCity('Castro');

    await pressButton(/Near Brescia/);
    await saveForm();

    expect(await selectStoredPin()).toMatchObject({ lat: 45.80378, lon: 10.0659 });
  });

  test('says that the town was not found and offers placing by hand', async () => {
    await locateCity('Qwertyville');

    expect(await screen.findByText(/“Qwertyville” wasn’t found/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('');
  });

  test('shows the connection message when the lookup throws', async () => {
    dependencies.geocoder.isOffline = true;

    await locateCity('Milano');

    expect(await screen.findByText('Address lookup needs a connection; place the pin by hand')).toBeOnTheScreen();
  });

  test('searches again after a change of country', async () => {
    dependencies.geocoder.countryCode = 'IT';
    await locateCity('Milano');

    await pressButton('Change country');
    await fillField('Search countries', 'italy');
    await pressButton('Italy');

    expect(await screen.findByText('Found the centre of Milan (MI), Italy.')).toBeOnTheScreen();
  });

  test('prompts for a check when the city changes after the pin was set', async () => {
    await locateCity('Milano');
    await pressButton('Done');
    await fillField('City', 'Modena');

    await pressButton('Save');

    expect(await screen.findByText('Is the pin still right?')).toBeOnTheScreen();
  });

  test('asks before typed coordinates are discarded', async () => {
    await locateCity('Milano');
    await fillField('Coordinates', '45.5, 9.2');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks for the city when it is blank', async () => {
    await locateCity(' ');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter the city to locate it.');
  });
});

describe('the pin screen without a Maps key', () => {
  beforeEach(async () => {
    dependencies.PinMapView = null;
    await insertCustomer(dependencies);
    await renderApp(dependencies);
    await pressButton(/Alimentari Centrale/);
    await pressButton('Add a pin on the map');
  });

  test('stores pasted coordinates', async () => {
    await fillField('Coordinates', '44,5012, 11,3021');

    await pressButton('Save pin');

    expect(await selectStoredPin()).toEqual({ lat: 44.5012, lon: 11.3021, isApproximate: false });
  });

  test('refuses text that is not a pair of coordinates', async () => {
    await fillField('Coordinates', '144.5, 11.3');

    await pressButton('Save pin');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a latitude and a longitude/);
  });

  test('keeps the input when the write fails', async () => {
    await fillField('Coordinates', '44.5, 11.3');
    dependencies.sqlDriver.isDiskFull = true;

    await pressButton('Save pin');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('44.5, 11.3');
  });

  test('asks before an edited pin is discarded', async () => {
    await fillField('Coordinates', '44.5, 11.3');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each([
    [10, false],
    [2000, true],
  ])('stores a position accurate to %d m with isApproximate=%s', async (accuracyMeters, isApproximate) => {
    Object.assign(dependencies.locationProvider, { position: { lat: 44.1, lon: 11.2 }, accuracyMeters });

    await pressButton('Use my position');
    await pressButton('Save pin');

    expect(await selectStoredPin()).toEqual({ lat: 44.1, lon: 11.2, isApproximate });
  });

  test('does not store the position before the pin is saved', async () => {
    await pressButton('Use my position');

    expect(await selectStoredPin()).toBeNull();
  });

  test('offers the system settings when location is denied', async () => {
    dependencies.permissionManager.statuses.location = 'denied';

    await pressButton('Use my position');
    await pressButton('Open settings');

    expect(dependencies.permissionManager.openSettingsCount).toBe(1);
  });

  test('says when there is no position fix', async () => {
    dependencies.locationProvider.position = null;

    await pressButton('Use my position');

    expect(await screen.findByText(/position can’t be found/)).toBeOnTheScreen();
  });
});
