// Opens the app from this device, server or not. It never touches the API.
// scripts/buildDesktop.js puts `self.BUILD` in front of this file.
const { version, files } = self.BUILD;
const APP = self.registration.scope;

async function storeBuild() {
  const cache = await caches.open(version);
  await cache.addAll(
    files.map((file) => new Request(APP + file, { cache: "no-cache" })),
  );
  await self.skipWaiting();
}

// The build before stays, because a page that is still running it loads parts late.
async function dropOldBuilds() {
  const others = (await caches.keys()).filter((name) => name !== version);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function answer(request) {
  const url = request.mode === "navigate" ? `${APP}index.html` : request.url;
  const options = { ignoreSearch: true, ignoreVary: true };
  return (
    (await caches.match(url, { ...options, cacheName: version })) ??
    (await caches.match(request.url, options)) ??
    fetch(request)
  );
}

async function openApp(path) {
  const [page] = await self.clients.matchAll({ type: "window" });
  if (!page) return self.clients.openWindow(APP + path);
  page.postMessage({ path });
  return page.focus();
}

self.addEventListener("install", (event) => event.waitUntil(storeBuild()));

self.addEventListener("activate", (event) => event.waitUntil(dropOldBuilds()));

self.addEventListener("fetch", (event) => {
  if (event.request.url.startsWith(APP))
    event.respondWith(answer(event.request));
});

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data.path));
});
