import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { fillField, openTab, pressButton, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp(await createTestDependencies());
  await openTab('Orders');
  await pressButton('Take your first order');
  await pressButton('New customer');
});

test('selects the customer that is created from it', async () => {
  await fillField('Business name', 'Bar Roma');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Choose a supplier' });
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /Bar Roma/ })).toBeOnTheScreen();
});

test('reopens when the customer form closes without a save', async () => {
  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Choose a customer' })).toBeOnTheScreen();
});
