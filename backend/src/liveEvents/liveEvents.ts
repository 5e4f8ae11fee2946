import { randomUUID } from 'node:crypto';
import type { ServerFrame } from '@wlc/domain';
import type { Log } from '../config/log.ts';
import { connectRedis } from '../redis/redis.ts';

const CHANNEL = 'wlc:events';
const RESYNC_EVERY_MS = 1000;

/** A change that open chat sockets must act on. Publish it after the commit. */
export type LiveEvent =
  /** `hiddenFrom` names the users who have blocked the frame's author. */
  | { type: 'chat'; challengeId: string; frame: ServerFrame; hiddenFrom?: string[] }
  | { type: 'signInsEnded'; signInIds: string[] }
  | { type: 'participationEnded'; challengeId: string; userId: string }
  | { type: 'challengeDeleted'; challengeId: string }
  /** Some events did not cross between nodes, so apps must reconnect and fill the gap. */
  | { type: 'eventsMissed' };

export interface LiveEvents {
  publish(event: LiveEvent): void;
  subscribe(listener: (event: LiveEvent) => void): void;
  close(): void;
}

function withinThisNode(): LiveEvents {
  const listeners: ((event: LiveEvent) => void)[] = [];
  return {
    publish: event => listeners.forEach(listener => listener(event)),
    subscribe: listener => listeners.push(listener),
    close: () => undefined,
  };
}

function acrossNodes(local: LiveEvents, url: string, log: Log): LiveEvents {
  const node = randomUUID();
  const [sender, receiver] = [connectRedis(url, log), connectRedis(url, log)];
  let hasDroppedEvents = false;

  function publishToOtherNodes(event: LiveEvent): void {
    sender
      .publish(CHANNEL, JSON.stringify({ from: node, event }))
      .catch(() => (hasDroppedEvents = true));
  }
  const resync = setInterval(() => {
    if (hasDroppedEvents) {
      hasDroppedEvents = false;
      publishToOtherNodes({ type: 'eventsMissed' });
    }
  }, RESYNC_EVERY_MS);
  receiver.on('ready', () => {
    receiver.subscribe(CHANNEL).then(
      () => local.publish({ type: 'eventsMissed' }),
      () => receiver.disconnect(true),
    );
  });
  receiver.on('message', (_channel: string, text: string) => {
    const { from, event } = JSON.parse(text) as { from: string; event: LiveEvent };
    if (from !== node) {
      local.publish(event);
    }
  });

  return {
    ...local,
    publish(event) {
      local.publish(event);
      publishToOtherNodes(event);
    },
    close() {
      clearInterval(resync);
      sender.disconnect();
      receiver.disconnect();
    },
  };
}

export function createLiveEvents(redisUrl: string | null, log: Log): LiveEvents {
  return redisUrl === null ? withinThisNode() : acrossNodes(withinThisNode(), redisUrl, log);
}
