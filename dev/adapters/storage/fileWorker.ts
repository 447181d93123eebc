/** Resolves once the service worker that serves stored files controls this page. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileWorker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}
