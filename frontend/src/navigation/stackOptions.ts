import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from '../hooks/useReducedMotion.ts';

export function useStackOptions(): StackNavigationOptions {
  // Without `flex`, a card in the browser grows with its content and its lists never virtualise.
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(useReducedMotion() && { animation: 'none' }),
  };
}
