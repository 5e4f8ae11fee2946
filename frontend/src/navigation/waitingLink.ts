import { Linking } from 'react-native';

// The navigator exists only behind the sign-in, so a link that comes earlier waits here for it.
let waiting = Linking.getInitialURL();

Linking.addEventListener('url', ({ url }) => (waiting = Promise.resolve(url)));

export function waitingLink(): Promise<string | null | undefined> {
  return waiting;
}

/** On sign-out, so that the next person starts on Home. */
export function forgetLink(): void {
  waiting = Promise.resolve(null);
}
