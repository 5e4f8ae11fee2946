import { APP_PATH } from '../config/links.ts';

/** In a browser a link waits in the address bar. */
export const waitingLink = undefined;

export function forgetLink(): void {
  window.history.replaceState(null, '', `/${APP_PATH}/`);
}
