import { openTab, pressButton, renderApp } from './renderApp';

/** Starts the app and opens order number 1 from the Orders tab. */
export async function openFirstOrder(dependencies) {
  await renderApp(dependencies);
  await openTab('Orders');
  await pressButton(/No\. 1/);
}
