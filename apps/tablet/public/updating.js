// A new release takes over from this page, which asks for nothing more. Chromium puts off a take-over that meets a
// request, so in the app it could come minutes later, in the middle of someone's work.
addEventListener('load', async () => {
  const goBack = () => location.replace(`${location.origin}/${location.hash.slice(1)}`);
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waiting) return goBack();
  waiting.addEventListener('statechange', () => waiting.state !== 'activating' && goBack());
  waiting.postMessage({ type: 'SKIP_WAITING' });
});
