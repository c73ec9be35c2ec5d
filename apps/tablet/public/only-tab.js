// Part of the service worker. Taking over drops the old release's files, so it waits while another tab may need them.
self.addEventListener('message', (event) => {
  if (event.data !== 'only-tab?') return;
  const tabs = self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  event.waitUntil(tabs.then(({ length }) => length <= 1 && event.source.postMessage('only-tab')));
});
