import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { ensureOrderPdf } from '@/services/orders/orderPdf';
import { insertOrder } from './builders/orders';
import { insertSupplier } from './builders/suppliers';
import { createTestDependencies } from './createTestDependencies';
import { openTab, pressButton, renderApp } from './renderApp';

// ESLint forbids the network globals in app/. These tests cover remote sources of views, web views and libraries.

const NETWORK_URL_PATTERN = /\b(https?|wss?|ftp):\/\//;

test('no source file of the app contains a network URL', () => {
  const sourcePaths = readdirSync('app', { recursive: true }).filter((path) => /(?<!\.test)\.tsx?$/.test(path));

  expect(sourcePaths).toContain('App.tsx');
  expect(sourcePaths.filter((path) => NETWORK_URL_PATTERN.test(readFileSync(`app/${path}`, 'utf8')))).toEqual([]);
});

test("the order's HTML loads only embedded images, even when its text holds markup", async () => {
  const dependencies = await createTestDependencies();
  const markup = '<img src="https://example.invalid/a.png">';
  const supplierId = await insertSupplier(dependencies, { name: markup, logo: 'logo pixels' });
  const { id } = await insertOrder(dependencies, { supplierId, notes: markup, status: 'signed' });

  const html = dependencies.fileStorage.readMediaFile(await ensureOrderPdf(dependencies, id)).toString();

  const sourceSchemes = Array.from(html.matchAll(/(?:src="|href="|url\(|@import )(\w*)/g), (match) => match[1]);
  expect(sourceSchemes).toEqual(['data', 'data']);
});

test('no library sends a request while the agent opens every tab and signs an order', async () => {
  const sendRequest = jest.fn();
  Object.assign(globalThis, { fetch: sendRequest, XMLHttpRequest: sendRequest, WebSocket: sendRequest });
  const dependencies = await createTestDependencies();
  await insertOrder(dependencies);
  await renderApp(dependencies);

  for (const tabName of ['Catalog', 'Rounds', 'Analyses', 'Settings', 'Orders']) await openTab(tabName);
  for (const buttonName of [/No\. 1/, 'Sign', 'Signature pad', 'Confirm']) await pressButton(buttonName);
  await screen.findByTestId('pdf-document');

  expect(sendRequest).not.toHaveBeenCalled();
});
