import type { Settings } from '../config/settings.ts';
import { FairQueue } from './fairQueue.ts';
import { Turns } from './turns.ts';

/** Each kind of slow work has a queue of its own, so that it holds up no other kind. */
export interface Queues {
  /** Requests of which nothing is known yet but the address. */
  arrivals: FairQueue;
  /** Every request's share of the event loop. */
  turns: Turns;
  writes: FairQueue;
  passwords: FairQueue;
  uploads: FairQueue;
  largeBodies: FairQueue;
  exports: FairQueue;
  webFiles: FairQueue;
}

export function createQueues({ databaseUrl }: Settings): Queues {
  const manyRequests = { account: 1200, address: 2400 };
  const queues = {
    arrivals: new FairQueue({
      what: 'requests',
      running: { address: 12 },
      waiting: { address: 4000 },
    }),
    // Writes that wait for a lock must not take all of MySQL's connections.
    writes: new FairQueue({
      what: 'changes',
      running: { account: 4, address: 12 },
      waiting: manyRequests,
    }),
    // One address never has every place, and one account's attempts wait here, where they can be
    // dropped, and not inside `limitFailures`.
    passwords: new FairQueue({
      what: 'password checks',
      running: { account: 1, address: 2, all: 4 },
      waiting: { address: 320, all: 1000 },
    }),
    // An upload is not read while it waits, so these also bound the files in `incoming`.
    uploads: new FairQueue({
      what: 'uploads',
      running: { account: 4, address: 32 },
      waiting: { account: 40, address: 200 },
    }),
    largeBodies: new FairQueue({
      what: 'large requests',
      running: { account: 4, address: 16 },
      waiting: { account: 200, address: 400 },
    }),
    exports: new FairQueue({
      what: 'results files',
      running: { account: 1, address: 2 },
      waiting: { account: 40, address: 100 },
    }),
    webFiles: new FairQueue({
      what: 'downloads of the app',
      running: { address: 32 },
      waiting: { address: 1000 },
    }),
  };
  const turns = new Turns(
    {
      what: 'requests',
      // SQLite works on the event loop itself, and MySQL beside it.
      running: databaseUrl === null ? { account: 1, address: 2 } : { account: 2, address: 4 },
      waiting: manyRequests,
    },
    Object.values(queues),
  );
  return { ...queues, turns };
}
