import { setTimeout as sleep } from 'node:timers/promises';
import { shiftDate } from '@wlc/domain';
import { seededRandom } from '../../backend/src/demo/seededRandom.ts';
import { allPages, createChallenge } from '../../backend/src/testing/challenges.ts';
import { eventually } from '../../backend/src/testing/chat.ts';
import { rigPerTest } from './rig.ts';

const rig = rigPerTest();

test('1,000 items through 30% loss and random restarts: none lost, doubled or misdated, and posts and cups in order', async () => {
  const { server, phone, proxy, ana } = rig;
  const [luck, plan] = [seededRandom(30), seededRandom(1000)];
  const activities = Array.from({ length: 10 }, (_, index) => ({
    name: `Habit ${index}`,
    points: 3,
    proofRequired: index === 0,
    frequency: 'daily',
  }));
  const { id } = await createChallenge(ana, {
    visibility: 'private',
    startDate: '2027-01-10',
    endDate: '2027-03-10',
    activities,
  });
  const challenge = await rig.fetchChallenge(id);
  const group = await rig.moderator.ok('POST /groups', { name: 'Running' });
  await ana.ok(`POST /groups/${group.id}/join`);
  proxy.decide = () => (luck() >= 0.3 ? undefined : luck() < 0.5 ? 'drop request' : 'drop reply');

  /** Withdraws the entry at some point of its way. */
  async function logByMistake(name: string) {
    await rig.log(name, challenge, { note: 'A mistake' });
    const { id: entryId, content } = phone.items.at(-1)!;
    await sleep(plan() * 20);
    await phone.app.withdrawEntry(challenge, { ...content, id: entryId });
  }

  const made = { entries: [] as string[], posts: [] as string[], cups: [] as number[] };
  const restarts = { app: 0, server: 0 };
  for (let index = 0; index < 1000; index += 1) {
    const turn = index % 20;
    if (turn === 0) {
      server.travelTo(server.now() + 24 * 60 * 60_000);
    }
    const loggedAt = new Date(server.now()).toISOString();
    if (turn < 10) {
      const forYesterday = turn === 9;
      if (turn === 8) {
        await logByMistake(`Habit ${turn}`);
      }
      await rig.log(`Habit ${turn}`, challenge, { forYesterday });
      made.entries.push(
        `${shiftDate(loggedAt.slice(0, 10), forYesterday ? -1 : 0)} Note on Habit ${turn}`,
      );
    } else if (turn < 13) {
      const photos =
        turn === 10 ? [await phone.takePhoto(index), await phone.takePhoto(-index)] : [];
      await phone.app.enqueue(
        {
          kind: 'post',
          groupId: group.id,
          groupName: '',
          title: `Post ${index}`,
          description: 'Words',
        },
        photos,
      );
      made.posts.push(`Post ${index} ${photos.length}`);
    } else {
      await phone.app.enqueue({
        kind: 'water',
        amountMl: 50 + (index % 900),
        loggedAt,
        dayDate: loggedAt.slice(0, 10),
      });
      made.cups.push(50 + (index % 900));
    }
    phone.comeToFront();
    await sleep(plan() * 20);
    if (plan() < 0.03) {
      restarts.app += 1;
      await phone.launch();
    } else if (plan() < 0.02) {
      restarts.server += 1;
      await server.halt();
      await server.resume();
    }
  }
  await eventually(() => {
    // The server's limits go by this clock too.
    server.travelTo(server.now() + 1000);
    phone.comeToFront();
    expect(phone.items.filter(item => item.failure === null).length).toBe(0);
  }, 400_000);
  expect(phone.items).toEqual([]);

  const stored = async (path: string) => allPages(ana, `${path}?limit=100`);
  expect(
    (await stored(`/challenges/${id}/entries`))
      .map(entry => `${entry.dayDate} ${entry.note}`)
      .sort(),
  ).toEqual(made.entries.sort());
  expect(
    (await stored(`/groups/${group.id}/posts`))
      .map(post => `${post.title} ${post.imageKeys.length}`)
      .reverse(),
  ).toEqual(made.posts);
  expect((await stored('/hydration/logs')).map(cup => cup.amountMl)).toEqual(made.cups);
  // The days pass faster than the outbox empties, and an entry that is days late waits for review.
  const { score, pendingPoints } = (await ana.ok(`GET /challenges/${id}`)).me;
  expect([score + pendingPoints, (await ana.ok('GET /account')).points]).toEqual([
    50 * 10 * 3,
    score,
  ]);
  expect(Math.min(restarts.app, restarts.server, proxy.faults / 30)).toBeGreaterThan(10);
}, 600_000);
