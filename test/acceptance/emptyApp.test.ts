import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes';
import { openTab, renderApp } from '../renderApp';

test.each([
  ['Customers', 'Add your first customer'],
  ['Catalog', 'Add your first supplier'],
  ['Orders', 'No orders yet'],
  ['Rounds', 'No rounds yet'],
  ['Analyses', 'Nothing to analyse yet'],
  ['Settings', 'Add your name'],
])('acceptance 1: the %s tab of a fresh install shows its empty state', async (tabName, expectedText) => {
  await renderApp(createFakeAdapters());

  await openTab(tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
