import { screen, waitFor } from '@testing-library/react-native';
import licenses from '@/assets/licenses.json';
import { getSettings } from '@/services/settings';
import { dependencies as packageVersions } from '../../../../package.json';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { fillField, openTab, pressButton, renderApp } from '../../../../test/renderApp';

async function openSettings() {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies);
  await openTab('Settings');
  return dependencies;
}

test('stores a country that is found by its name without accents', async () => {
  const dependencies = await openSettings();
  await pressButton(/Country/);
  await fillField('Search countries', 'reunion');

  await pressButton('Réunion');

  expect((await getSettings(dependencies)).countryCode).toBe('RE');
});

test('applies the chosen language at once', async () => {
  await openSettings();
  await pressButton(/Language/);

  await pressButton('Italiano');

  expect(await screen.findByText('Irlanda')).toBeOnTheScreen();
});

test('passes the chosen appearance to the system', async () => {
  const { systemAppearance } = await openSettings();
  await pressButton(/Appearance/);

  await pressButton('Dark');

  await waitFor(() => expect(systemAppearance.appearance).toBe('dark'));
});

test('asks before a typed setting is discarded', async () => {
  await openSettings();
  await pressButton(/Currency/);
  await fillField('Currency', 'CHF');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows the error when a choice cannot be stored', async () => {
  const { sqlDriver } = await openSettings();
  await pressButton(/Appearance/);
  sqlDriver.isDiskFull = true;

  await pressButton('Dark');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('has the licence of each dependency', () => {
  expect(licenses.map((entry) => entry.id)).toEqual(expect.arrayContaining(Object.keys(packageVersions)));
});
