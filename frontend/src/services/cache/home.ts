import type { Home } from '@wlc/domain';
import { currentSignIn } from '../../store/auth.ts';
import { call } from '../api/call.ts';
import { keyFor, queryClient } from './queryClient.ts';

// Home holds every challenge and group that I am in, so its copy is what makes them work offline.

/** Fetches Home whether or not it is on screen. */
export async function refreshHome(): Promise<void> {
  if (currentSignIn()) {
    await queryClient.prefetchQuery({
      queryKey: keyFor('getHome'),
      queryFn: () => call('getHome'),
    });
  }
}

export function cachedHome(): { home: Home | undefined; updatedAt: number } {
  const state = queryClient.getQueryState<Home>(keyFor('getHome'));
  return { home: state?.data, updatedAt: state?.dataUpdatedAt ?? 0 };
}
