import { screen } from '@testing-library/react-native';
import { saveEventKind } from '@/services/eventKinds';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { fillField, openTab, pressButton, renderApp, waitUntilHidden } from '../../../../test/renderApp';

beforeEach(async () => {
  const dependencies = await createTestDependencies();
  await saveEventKind(dependencies, { id: 'tasting', name: 'Tasting' });
  await renderApp(dependencies);
  await openTab('Settings');
  await pressButton(/Event kinds/);
});

test('renames a kind', async () => {
  await pressButton('Tasting');
  await fillField('Name', 'Wine tasting');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Wine tasting' })).toBeOnTheScreen();
});

test('shows a duplicate name at its field', async () => {
  await pressButton('New kind');
  await fillField('Name', 'mailing');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('You already have a kind with this name.');
});

test('deletes a kind after confirmation', async () => {
  await pressButton('Tasting');

  await pressButton('Delete kind');
  await pressButton('Delete');

  await waitUntilHidden('Tasting');
});

test('offers no deletion of a built-in kind', async () => {
  await pressButton(/Phone call/);

  await screen.findByRole('heading', { name: 'Rename kind' });

  expect(screen.queryByRole('button', { name: 'Delete kind' })).toBeNull();
});
