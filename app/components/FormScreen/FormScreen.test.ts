import { fireEvent, screen } from '@testing-library/react-native';
import { selectSuppliers } from '@/database/supplierRepository';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { fillField, openTab, pressButton, renderApp, runInteraction, waitUntilHidden } from '../../../test/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await renderApp(dependencies);
  await openTab('Catalog');
  await pressButton('Add your first supplier');
});

test('shows a validation error at its field', async () => {
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.');
});

test('shows a failed write and keeps the input', async () => {
  await fillField('Name', 'Frantoio Valverde');
  dependencies.sqlDriver.isDiskFull = true;

  await pressButton('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Frantoio Valverde');
});

test('hides the error of a failed write when a retry succeeds', async () => {
  await fillField('Name', 'Frantoio Valverde');
  dependencies.sqlDriver.isDiskFull = true;
  await pressButton('Save');
  await screen.findByText(/storage is full/);
  dependencies.sqlDriver.isDiskFull = false;

  await pressButton('Save');

  expect(screen.queryByText(/storage is full/)).toBeNull();
});

test('saves once on a double tap', async () => {
  await fillField('Name', 'Frantoio Valverde');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runInteraction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await waitUntilHidden('New supplier');
  expect(await selectSuppliers(dependencies.database)).toHaveLength(1);
});

test('keeps the input when the user declines to discard it', async () => {
  await fillField('Name', 'Frantoio Valverde');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Frantoio Valverde');
});

test('closes when the user confirms the discard', async () => {
  await fillField('Name', 'Frantoio Valverde');

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('No catalogs yet')).toBeOnTheScreen();
});

test('keeps the screen beneath it open when it is closed during a save', async () => {
  await fillField('Name', 'Frantoio Valverde');
  await pressButton('Save');
  await openTab('Settings');
  await pressButton(/Suppliers/);
  await pressButton(/Frantoio Valverde/);
  const saveButton = await screen.findByRole('button', { name: 'Save' });
  const closeButton = screen.getByRole('button', { name: 'Close' });

  await runInteraction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(closeButton);
  });

  expect(screen.getByRole('heading', { name: 'Suppliers' })).toBeOnTheScreen();
});
