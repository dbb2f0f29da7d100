// Keeps the app's own files, so that it opens with the server out of reach. It never stores the API's replies.
const CACHE = 'ewms-app';

async function remember(page) {
  const cache = await caches.open(CACHE);
  const html = await page.clone().text();
  if (html === (await (await cache.match('/'))?.text())) return;

  const files = [...new Set(html.match(/\/(_expo|assets)\/[^"]+/g))];
  // The page is stored last: it must never name a script that is missing.
  await cache.addAll(files);
  await cache.put('/', page);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname !== '/' && !files.includes(pathname)) await cache.delete(request);
  }
}

async function openPage(event) {
  const page = await fetch(event.request).catch(() => null);
  if (page?.ok && page.headers.get('content-type')?.startsWith('text/html')) event.waitUntil(remember(page.clone()));
  if (page && page.status < 500) return page;
  return (await caches.match('/', { ignoreVary: true })) ?? page ?? Response.error();
}

self.addEventListener('install', (event) => {
  event.waitUntil(fetch('/', { headers: { accept: 'text/html' } }).then(remember));
  self.skipWaiting();
});

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (event.request.mode === 'navigate') event.respondWith(openPage(event));
  else
    event.respondWith(caches.match(event.request, { ignoreVary: true }).then((kept) => kept ?? fetch(event.request)));
});
