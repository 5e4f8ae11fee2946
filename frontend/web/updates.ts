import { onForegroundChange } from '../src/device/foreground.ts';
import { useConnection } from '../src/store/connection.ts';
import { useOverlays } from '../src/store/overlays.ts';
import { hasUnsavedWork } from '../src/store/unsavedWork.ts';

const PAGE = '/app/';
const CHECK_EVERY_MS = 60 * 60_000;
const POLL_MS = 250;
// Long enough that no reload comes between two taps, or under a scrolling thumb.
const IDLE_MS = 3000;

let lastBusyAt = -Infinity;
let reloadTimer: ReturnType<typeof setInterval> | undefined;

function noteBusy(): void {
  lastBusyAt = performance.now();
}

function reloadIfSafe(): void {
  const { sheet, toast } = useOverlays.getState();
  if (hasUnsavedWork() || sheet || toast || useConnection.getState().status === 'offline') {
    noteBusy();
  } else if (performance.now() - lastBusyAt > IDLE_MS) {
    clearInterval(reloadTimer);
    location.reload();
  }
}

/** A build is known by its script, whose name holds a hash of its content. */
function buildOf(page: Document): string | null | undefined {
  return page.querySelector(`script[src^="${PAGE}assets/"]`)?.getAttribute('src');
}

/** Compares this page with the one that a reload would get, so that no reload is in vain. */
async function reloadIfSuperseded(): Promise<void> {
  const html = await (await fetch(PAGE)).text();
  const build = buildOf(new DOMParser().parseFromString(html, 'text/html'));
  if (build && build !== buildOf(document)) {
    reloadTimer ??= setInterval(reloadIfSafe, POLL_MS);
  }
}

function checkForUpdate(): void {
  // Both fail offline, and a browser refuses the worker until the certificate is trusted.
  void Promise.allSettled([
    navigator.serviceWorker?.register(`${PAGE}serviceWorker.js`).then(worker => worker.update()),
    reloadIfSuperseded(),
  ]);
}

/** Keeps the app's files for an offline start, and moves the page to each new build. */
export function watchForUpdates(): void {
  for (const input of ['pointerdown', 'keydown', 'wheel', 'touchmove']) {
    window.addEventListener(input, noteBusy, { capture: true, passive: true });
  }
  navigator.serviceWorker?.addEventListener('controllerchange', checkForUpdate);
  onForegroundChange(isInFront => isInFront && checkForUpdate());
  useConnection.subscribe(({ status }) => status !== 'offline' && checkForUpdate());
  setInterval(checkForUpdate, CHECK_EVERY_MS);
  checkForUpdate();
}
