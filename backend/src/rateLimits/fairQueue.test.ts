import { performance } from 'node:perf_hooks';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { backlog } from '../config/backlog.ts';
import { readSettings } from '../config/settings.ts';
import { betweenSteps } from '../database/steps.ts';
import { FairQueue, type QueueLimits } from './fairQueue.ts';
import { createQueues } from './queues.ts';
import { Turns } from './turns.ts';

const queueOf = (running: QueueLimits['running'], waiting = {}) =>
  new FairQueue({ what: 'jobs', running, waiting });
/** `'home/ana'`. */
const senderAt = (name: string, left?: AbortSignal) => {
  const [address, account] = name.split('/') as [string, string];
  return { address, account, left };
};

test('addresses take turns, and so do the accounts at one address', async () => {
  const queue = queueOf({ all: 1 });
  const order: string[] = [];
  const names = ['a/1', 'a/1', 'a/1', 'a/1', 'a/2', 'b/3', 'b/3'];
  await Promise.all(names.map(name => queue.run(senderAt(name), () => order.push(name))));
  expect(order).toEqual(['a/1', 'a/1', 'b/3', 'a/2', 'b/3', 'a/1', 'a/1']);
});

test('a full line is refused at once, and only for its owner', async () => {
  const queue = queueOf({ all: 1 }, { account: 1, address: 2, all: 3 });
  const outcomes = ['a/1', 'a/1', 'a/1', 'a/2', 'a/3', 'b/4', 'c/5'].map(name =>
    queue.run(senderAt(name), () => 'ran').catch(({ status, message }) => `${status} ${message}`),
  );
  expect(await Promise.all(outcomes)).toEqual([
    'ran',
    'ran',
    expect.stringContaining('429 The limit is 1 jobs waiting at once.'),
    'ran',
    expect.stringContaining('429 The limit is 2 jobs waiting at once from one network.'),
    'ran',
    expect.stringContaining('503 The server is busy with jobs'),
  ]);
});

test('whatever fails or leaves, the limits hold, the rest all run, and nothing is kept', async () => {
  const job = fc.record({
    name: fc.constantFrom('a/1', 'a/2', 'a/3', 'b/4', 'b/5', 'c/6'),
    ticks: fc.nat(3),
    fails: fc.boolean(),
    leavesAfter: fc.option(fc.nat(6)),
  });
  const pass = async (ticks: number) => {
    for (let tick = 0; tick < ticks; tick += 1) {
      await setImmediate();
    }
  };
  const property = fc.asyncProperty(fc.array(job, { maxLength: 25 }), async jobs => {
    const queue = queueOf({ account: 1, address: 2, all: 3 });
    const running: string[] = [];
    const faults: string[] = [];
    await Promise.all(
      jobs.map(async ({ name, ticks, fails, leavesAfter }) => {
        const client = new AbortController();
        void (leavesAfter === null || pass(leavesAfter + 1).then(() => client.abort()));
        let hasRun = false;
        await queue
          .run(senderAt(name, client.signal), async () => {
            hasRun = true;
            const neighbours = running.filter(other => other[0] === name[0]);
            if (running.includes(name) || neighbours.length >= 2 || running.length >= 3) {
              faults.push(`${name} ran beside ${running}`);
            }
            faults.push(...(client.signal.aborted ? [`${name} ran after leaving`] : []));
            running.push(name);
            await pass(ticks);
            running.splice(running.indexOf(name), 1);
            return fails ? Promise.reject(new Error('Failed')) : undefined;
          })
          .catch(() => {});
        faults.push(...(hasRun || client.signal.aborted ? [] : [`${name} never ran`]));
      }),
    );
    expect(faults).toEqual([]);
    expect(queue['all']).toMatchObject({ running: 0, waiting: 0, inner: new Map() });
  });
  await fc.assert(property, { seed: 12, numRuns: 200 });
});

test.each([
  ['writes', 4 + 1200, 12 + 2400],
  ['uploads', 4 + 40, 32 + 200],
  ['largeBodies', 4 + 200, 16 + 400],
  ['exports', 1 + 40, 2 + 100],
  ['passwords', 1 + 320, 2 + 320],
  ['arrivals', 12 + 4000, 12 + 4000],
  ['webFiles', 32 + 1000, 32 + 1000],
] as const)('%s takes %i from an account and %i from an address', async (name, ...most) => {
  async function accepted(count: number, accountOf: (index: number) => number) {
    const queue = createQueues(readSettings({}))[name];
    const outcomes = await Promise.allSettled(
      Array.from({ length: count }, (_, index) =>
        queue.run(senderAt(`a/${accountOf(index)}`), () => {}),
      ),
    );
    return outcomes.filter(({ status }) => status === 'fulfilled').length;
  }
  expect([
    await accepted(most[0] + 1, () => 1),
    await accepted(most[1] + 1, index => index),
  ]).toEqual(most);
});

describe('turns', () => {
  const oneEach = () => new Turns({ what: 'jobs', running: { account: 1 }, waiting: {} });

  test("the event loop goes round between one sender's tasks, even if none of them waits", async () => {
    const turns = oneEach();
    const order: string[] = [];
    const task = async () => {
      order.push('task');
      void setImmediate().then(() => order.push('others'));
    };
    await Promise.all([1, 2, 3].map(() => turns.run(senderAt('a/1'), task)));
    expect(order).toEqual(['task', 'others', 'task', 'others', 'task']);
  });

  test('while connections are being accepted, a flood pauses and a few requests do not', async () => {
    jest.spyOn(performance, 'now').mockReturnValue(0);
    jest.spyOn(performance.nodeTiming, 'idleTime', 'get').mockReturnValue(0);
    const turns = oneEach();
    const ran = { 'a/1': 0, 'b/2': 0 };
    const all = [...Array(20).fill('a/1'), ...Array(5).fill('b/2')].map((name: 'a/1' | 'b/2') =>
      turns.run(senderAt(name), () => (ran[name] += 1)),
    );
    for (let accepted = 0; accepted < 50; accepted += 1) {
      backlog.noteAccepted();
      await setImmediate();
    }
    expect(ran).toEqual({ 'a/1': 1, 'b/2': 5 });
    await Promise.all(all);
    jest.restoreAllMocks();
  });

  test.each(['writes', 'largeBodies', 'exports'] as const)(
    'a flood that waits in %s pauses too',
    async name => {
      jest.spyOn(performance, 'now').mockReturnValue(0);
      jest.spyOn(performance.nodeTiming, 'idleTime', 'get').mockReturnValue(0);
      const queues = createQueues(readSettings({}));
      const sender = senderAt('a/1');
      let ran = 0;
      const all = Array.from({ length: 20 }, () =>
        queues[name].run(sender, () => queues.turns.run(sender, () => (ran += 1))),
      );
      for (let accepted = 0; accepted < 50; accepted += 1) {
        backlog.noteAccepted();
        await setImmediate();
      }
      expect(ran).toBe(1);
      await Promise.all(all);
      jest.restoreAllMocks();
    },
  );

  test('long work takes no further step while connections are being accepted', async () => {
    jest.spyOn(performance, 'now').mockReturnValue(0);
    const step = jest.fn();
    const stepped = betweenSteps({} as never).then(step);
    for (let accepted = 0; accepted < 50; accepted += 1) {
      backlog.noteAccepted();
      await setImmediate();
    }
    expect(step).not.toHaveBeenCalled();
    await stepped;
    jest.restoreAllMocks();
  });

  test('a task that never ends does not hold up the next', async () => {
    const turns = oneEach();
    void turns.run(senderAt('a/1'), () => new Promise(() => {}));
    expect(await turns.run(senderAt('a/1'), () => 'ran')).toBe('ran');
  });

  test('an address that keeps the loop busy gets half of the time, after a first burst', async () => {
    jest.useFakeTimers({ now: 0 });
    jest.spyOn(performance, 'now').mockImplementation(() => Date.now());
    jest.spyOn(performance.nodeTiming, 'idleTime', 'get').mockReturnValue(0);
    const turns = oneEach();
    const starts: number[] = [];
    const workFor30Ms = () => {
      starts.push(performance.now());
      return new Promise(resolve => setTimeout(resolve, 30));
    };
    [1, 2, 3, 4, 5].forEach(() => void turns.run(senderAt('a/1'), workFor30Ms));
    await jest.advanceTimersByTimeAsync(1000);
    jest.useRealTimers();
    jest.restoreAllMocks();
    expect(starts.slice(2)).toEqual([80, 140, 200]);
  });
});
