import { screen } from '@testing-library/react-native';
import { addCalendarDays } from '@/domain/calendarDate';
import { insertCustomer } from '../builders/customers';
import { insertOrder } from '../builders/orders';
import { TODAY } from '../constants';
import { createTestDependencies } from '../createTestDependencies';
import { openTab, pressButton, renderApp } from '../renderApp';

const KM_PER_LATITUDE_DEGREE = 111.195;

test('acceptance 10: no orders since 60 days within 10 km lists only the nearby inactive customer', async () => {
  const dependencies = await createTestDependencies();
  const { lat, lon } = dependencies.locationProvider.position;
  for (const [businessName, ageDays, distanceKm] of [
    ['Customer X', 100, 5],
    ['Customer Y', 10, 5],
    ['Customer Z', 100, 11],
  ]) {
    const pin = { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lon, isApproximate: false };
    const customerId = await insertCustomer(dependencies, { businessName, pin });
    await insertOrder(dependencies, { customerId, status: 'sent', orderDate: addCalendarDays(TODAY, -ageDays) });
  }
  await renderApp(dependencies);

  await openTab('Analyses');
  await pressButton('60 days', 'radio');
  await pressButton(/Any distance/);
  await pressButton('10 km', 'radio');

  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Customer [XYZ]/ })).toHaveTextContent(/Customer X.*100 days.*5 km/);
});

test('acceptance 11: with location denied, the km filter is disabled and explained', async () => {
  const dependencies = await createTestDependencies();
  dependencies.permissionManager.statuses.location = 'denied';
  await insertCustomer(dependencies);
  await renderApp(dependencies);

  await openTab('Analyses');

  expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Any distance/ })).toBeDisabled();
});
