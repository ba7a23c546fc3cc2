import { Workbox } from 'workbox-window';

/** Has the browser keep the app, so that it opens with no connection. A new version waits until it is asked for. */
export function makeInstallable(onNewVersion: (restart: () => void) => void) {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  document.head.append(Object.assign(document.createElement('link'), { rel: 'manifest', href: '/manifest.json' }));
  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', () =>
    onNewVersion(() => {
      worker.addEventListener('controlling', () => location.reload());
      worker.messageSkipWaiting();
    }),
  );
  // Without it the app still works, but needs a connection to open.
  worker.register().catch(() => undefined);
}
