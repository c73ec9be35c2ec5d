// Kept out of the app's bundle, so that a release that fails to start can still be replaced by the next.
// A new release is applied only to a page that nobody has touched yet. Otherwise it waits for the next load.
(async () => {
  if (!navigator.serviceWorker) return;
  let touched = false;
  for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => (touched = true), { capture: true });

  navigator.serviceWorker.onmessage = ({ data }) => {
    if (data === 'only-tab' && !touched)
      location.replace(`/updating.html#${location.href.slice(`${location.origin}/`.length)}`);
  };

  const registration = await navigator.serviceWorker.register('/sw.js', { updateViaCache: 'none' });
  const apply = () => !touched && registration.waiting?.postMessage('only-tab?');
  const watch = () => registration.installing?.addEventListener('statechange', apply);
  registration.addEventListener('updatefound', watch);
  watch();
  apply();

  // An installed app can stay open for weeks. Offline the check fails, and the next one will do.
  const check = () => !document.hidden && registration.update().catch(() => {});
  document.addEventListener('visibilitychange', check);
  check();
})().catch((error) => console.warn('The app will not be available offline.', error));
