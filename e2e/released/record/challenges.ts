import type { Challenge } from '@wlc/domain';
import {
  createChallenge,
  decide,
  JANUARY,
  join,
  log,
} from '../../../backend/src/testing/challenges.ts';
import type { Client } from '../../../backend/src/testing/client.ts';
import type { TestServer } from '../../../backend/src/testing/testServer.ts';
import type { Accounts } from './accounts.ts';
import { tinyPhoto, uploadTiny } from './photos.ts';

const WALK = { name: 'Walk', points: 5, proofRequired: false, frequency: 'daily' };

async function prove(member: Client, challenge: Challenge, more: object = {}) {
  return log(member, challenge, 'Meal', { photoKey: await uploadTiny(member), ...more });
}

/** One at a time, so that ties on the leaderboard have an order. */
async function joinInTurn(server: TestServer, challenge: Challenge, members: Client[]) {
  for (const member of members) {
    server.travelTo(server.now() + 1000);
    await join(member, challenge);
  }
}

/** Challenges, participants and entries in every state. Leaves the clock on 9 January. */
export async function playChallenges(server: TestServer, accounts: Accounts) {
  const { mia, max, ana, bo, cy, di, ed, fay, gus } = accounts;
  const on = (day: number) => server.travelTo(`2027-01-0${day}T12:00:00Z`);
  const createPrivate = (creator: Client, title: string) =>
    createChallenge(creator, { title, visibility: 'private' });

  const ended = await createChallenge(mia, {
    title: 'Solstice walk',
    startDate: '2026-12-20',
    endDate: '2026-12-20',
    activities: [{ ...WALK, points: 100 }],
  });
  await joinInTurn(server, ended, [ana, bo, gus]);
  await log(ana, ended, 'Walk');
  await log(gus, ended, 'Walk');

  const january = await createChallenge(mia, { activities: [...JANUARY.activities, WALK] });
  const scheduled = await createChallenge(max, { title: 'Last week', startDate: '2027-01-25' });
  const office = await createPrivate(cy, 'Office lunches');
  const orphaned = await createPrivate(fay, 'Book club');
  const deleted = await createPrivate(bo, 'Just me');
  await joinInTurn(server, january, [ana, bo, cy, di, ed, fay, mia]);
  await joinInTurn(server, office, [ana, bo]);
  await joinInTurn(server, orphaned, [bo]);

  on(1);
  const lunch = await tinyPhoto();
  const approved = await prove(ana, january, { note: 'Crème brûlée 🍮\nJust one.' });
  await decide(mia, approved);
  const overdue = await log(bo, january, 'Meal', { photoKey: await bo.upload(lunch) });
  for (const member of [ana, bo, cy, di, ed]) {
    await log(member, january, 'Weigh-in');
  }
  const toErase = await prove(fay, january, { note: 'A note that erasure must remove' });
  await decide(max, toErase);
  await log(bo, deleted, 'Weigh-in');
  await bo.ok(`DELETE /challenges/${deleted.id}`);

  on(2);
  const rejected = await prove(ana, january);
  await decide(mia, rejected, 'rejected', 'The photo is unclear');
  await decide(fay, await prove(bo, orphaned), 'rejected', 'Not a meal');
  await decide(cy, await prove(bo, office));
  await prove(di, january);
  await di.ok(`POST /challenges/${january.id}/leave`);
  await mia.ok(`DELETE /challenges/${january.id}/participants/${ed.id}`);

  on(3);
  await decide(max, await prove(ana, january, { resubmitOf: rejected.id }));
  await log(bo, january, 'Meal', { photoKey: await bo.upload(lunch) });
  for (let day = 3; day <= 9; day += 1) {
    on(day);
    await log(ana, january, 'Walk');
  }

  await prove(bo, january, { loggedAt: '2027-01-06T18:00:00Z' });
  const unanswered = await prove(ana, january, { loggedAt: '2027-01-08T18:00:00Z' });
  await decide(max, unanswered, 'rejected', 'Not from that day');
  const retried = await prove(ana, january);
  await decide(mia, retried, 'rejected');
  await prove(ana, january, { resubmitOf: retried.id });
  await prove(mia, january);

  const waiting = (
    owner: string,
    reviewer: string,
    { id, challengeId }: Record<string, string>,
  ) => ({
    owner,
    reviewer,
    id,
    challengeId,
  });
  return {
    challenges: {
      ended: ended.id,
      january: january.id,
      scheduled: scheduled.id,
      office: office.id,
      orphaned: orphaned.id,
      deleted: deleted.id,
    },
    inviteCode: office.inviteCode,
    approvedEntry: {
      id: approved.id,
      activityId: approved.activityId,
      photoKey: approved.photoKey,
    },
    rejectedEntryId: unanswered.id,
    /** One for each way into a review queue. */
    pendingProofs: [
      waiting('bo', 'mia', overdue),
      waiting('ana', 'cy', await prove(ana, office)),
      waiting('cy', 'max', await prove(cy, office)),
      waiting('bo', 'max', await prove(bo, orphaned)),
    ],
    toErase: { note: toErase.note, photoKey: toErase.photoKey },
  };
}
