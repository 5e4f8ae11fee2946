import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { MESSAGES } from '../../models/Message.ts';
import { allPages, joinNew, publishJanuary } from '../../testing/challenges.ts';
import { storeRows } from '../../testing/community.ts';
import { serverPerTest } from '../../testing/testServer.ts';

const server = serverPerTest();

test('`since` pages through each change once, last first, however many share an instant', async () => {
  const { challenge, path } = await publishJanuary(server);
  const ana = await joinNew(server, challenge);
  const instants = fc.sample(fc.nat(5), { seed: 12, numRuns: 40 });
  const stored = await storeRows(server, MESSAGES, instants.length, index => ({
    id: randomUUID(),
    challengeId: challenge.id,
    senderId: ana.id,
    text: 'Hello',
    createdAt: 0,
    changedAt: instants[index],
  }));
  const lastChangeFirst = stored.reverse().sort((a, b) => b.changedAt - a.changedAt);
  for (const [since, limit] of [
    [0, 3],
    [0, 100],
    [3, 1],
    [3, 7],
    [6, 7],
  ] as const) {
    const items = await allPages(
      ana,
      `${path}/messages?limit=${limit}&since=${new Date(since).toISOString()}`,
    );
    expect(items.map(({ id }) => id)).toEqual(
      lastChangeFirst.filter(({ changedAt }) => changedAt >= since).map(({ id }) => id),
    );
  }
});
