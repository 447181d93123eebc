import { screen } from '@testing-library/react-native';
import { insertSupplier } from '../../../../test/builders/suppliers';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { fillField, openTab, pressButton, renderApp } from '../../../../test/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await insertSupplier(dependencies);
});

async function openNewForm() {
  await renderApp(dependencies);
  await openTab('Catalog');
  await pressButton('New product');
}

async function takePhotoAndRestart() {
  await openNewForm();
  await fillField('Name', 'Vinegar');
  await pressButton(/Add photos/);
  await pressButton('Take a photo');
  screen.unmount();
  await openNewForm();
}

describe('after a kill behind the camera', () => {
  beforeEach(() => {
    dependencies.mediaPicker.pickMedia = () => new Promise(() => undefined);
    return takePhotoAndRestart();
  });

  test('restores the typed input', async () => {
    expect(await screen.findByDisplayValue('Vinegar')).toBeOnTheScreen();
  });

  test('asks before the restored input is discarded', async () => {
    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('keeps no draft once the camera has returned', async () => {
  await takePhotoAndRestart();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
