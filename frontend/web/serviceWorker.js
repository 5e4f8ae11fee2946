/* global self, caches, ASSETS */

// Keeps the app's own files, so that it starts with no network. It never touches the API.
const SHELL = ASSETS.join();
const PAGE = '/app/';

self.addEventListener('install', event => {
  const kept = caches.open(SHELL).then(cache => cache.addAll([PAGE, ...ASSETS]));
  event.waitUntil(kept.then(() => self.skipWaiting()));
});

self.addEventListener('activate', event => {
  const stale = caches.keys().then(names => names.filter(name => name !== SHELL));
  event.waitUntil(stale.then(names => Promise.all(names.map(name => caches.delete(name)))));
});

self.addEventListener('fetch', event => {
  const { request } = event;
  if (new URL(request.url).pathname.startsWith(PAGE)) {
    // The last build's cache is still there for a moment after this worker takes over.
    const options = { cacheName: SHELL, ignoreVary: true };
    const kept = caches.match(request.mode === 'navigate' ? PAGE : request, options);
    event.respondWith(kept.then(response => response ?? fetch(request)));
  }
});
