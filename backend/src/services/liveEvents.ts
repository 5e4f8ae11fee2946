import type { ServerFrame } from '@wlc/domain';

/** What open sockets must hear of. Publish after the commit. */
export type LiveEvent =
  | { type: 'chat'; challengeId: string; frame: ServerFrame }
  | { type: 'signInsEnded'; signInIds: string[] }
  | { type: 'participationEnded'; challengeId: string; userId: string }
  | { type: 'challengeDeleted'; challengeId: string };

export interface LiveEvents {
  publish(event: LiveEvent): void;
  subscribe(listener: (event: LiveEvent) => void): void;
}

export function createLiveEvents(): LiveEvents {
  const listeners: ((event: LiveEvent) => void)[] = [];
  return {
    publish: event => listeners.forEach(listener => listener(event)),
    subscribe: listener => listeners.push(listener),
  };
}
