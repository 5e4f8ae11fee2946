import { AppState } from 'react-native';

/** Tells when the app comes to the front or leaves it. Returns the way to stop. */
export function onForegroundChange(listener: (isInFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
  return () => subscription.remove();
}
