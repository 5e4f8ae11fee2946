import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { KeyMap } from './useKeys.ts';

export const HAS_KEYS = true;

export function useKeys(keys: KeyMap): void {
  // A covered screen stays mounted, and must not act unseen.
  const isFocused = useIsFocused();
  useEffect(() => {
    function press(event: KeyboardEvent): void {
      const action = keys[event.key.toLowerCase()];
      const isForUs = !(
        event.ctrlKey ||
        event.metaKey ||
        event.altKey ||
        event.repeat ||
        document.querySelector('[aria-modal]')
      );
      if (action && isForUs && isFocused) {
        event.preventDefault();
        action();
      }
    }
    document.addEventListener('keydown', press);
    return () => document.removeEventListener('keydown', press);
  });
}
