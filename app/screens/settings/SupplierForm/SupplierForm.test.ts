import { screen } from '@testing-library/react-native';
import { selectSuppliers } from '@/database/supplierRepository';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { fillField, openTab, pressButton, renderApp } from '../../../../test/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await renderApp(dependencies);
  await openTab('Catalog');
  await pressButton('Add your first supplier');
  await fillField('Name', 'Cantina Altacosta');
});

test.each([
  ['7,5', 7.5],
  ['', null],
])('stores the commission %p as %p', async (text, commissionPercent) => {
  await fillField('Your commission', text);
  await pressButton('Save');

  expect(await selectSuppliers(dependencies.database)).toMatchObject([{ commissionPercent }]);
});

test('rejects a commission above 100', async () => {
  await fillField('Your commission', '101');
  await pressButton('Save');

  expect(await screen.findByText('Enter a percentage from 0 to 100.')).toBeOnTheScreen();
});
