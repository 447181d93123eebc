/* global self, caches, Response */

// A service worker that serves the preview's stored files at the URIs that FileStorage.getUri returns.

self.addEventListener('install', () => self.skipWaiting());

// The page asks to be claimed, because a forced reload starts it without a controller.
self.addEventListener('message', () => self.clients.claim());

self.addEventListener('fetch', (event) => {
  if (!event.request.url.startsWith(`${self.origin}/files/`)) return;
  event.respondWith(
    caches.match(event.request.url).then((response) => response ?? new Response(null, { status: 404 }))
  );
});
