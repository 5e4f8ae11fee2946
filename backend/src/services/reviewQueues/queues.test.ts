import { mayReview, proofAudience, type Challenge, type Role } from '@wlc/domain';
import { sql } from '../../database/sql.ts';
import {
  createChallenge,
  decide,
  join,
  joinNew,
  log,
  publishJanuary,
} from '../../testing/challenges.ts';
import { PASSWORD, serverPerTest } from '../../testing/testServer.ts';
import { recount } from '../operations/recount.ts';

const server = serverPerTest();

async function person(role: Role) {
  return Object.assign(await (role === 'moderator' ? server.moderator() : server.member()), {
    role,
  });
}

test('lists, counts, photos, earlier proofs and decisions all follow `mayReview`, also after a hand-over', async () => {
  const [ana, bo, mo, max] = [
    await person('member'),
    await person('member'),
    await person('moderator'),
    await person('moderator'),
  ];
  let entries: { id: string; photoKey: string; userId: string; challenge: Challenge }[] = [];
  for (const [creator, visibility] of [
    [mo, 'public'],
    [mo, 'private'],
    [ana, 'private'],
  ] as const) {
    const challenge = await createChallenge(creator, { visibility, startDate: '2027-01-10' });
    for (const member of [ana, bo, mo, max]) {
      await join(member, challenge);
      entries.push({ ...(await log(member, challenge, 'Meal')), challenge });
    }
  }
  const reviewedBy = (user: typeof ana) =>
    entries.filter(({ challenge, userId }) =>
      mayReview(user, { ...challenge, userId, audience: proofAudience(challenge, userId) }),
    );

  async function expectToFollowTheRule(user: typeof ana) {
    for (const only of ['', 'public', 'private']) {
      const expected = reviewedBy(user).filter(({ challenge }) =>
        challenge.visibility.startsWith(only),
      );
      expect(await user.ok(`GET /reviews?${only && `visibility=${only}`}`)).toMatchObject({
        items: expected.map(({ id }) => ({ id })),
        total: expected.length,
      });
    }
    for (const challenge of new Set(entries.map(entry => entry.challenge))) {
      const expected = reviewedBy(user).filter(entry => entry.challenge === challenge);
      const { items, total } = await user.ok(`GET /reviews?challengeId=${challenge.id}`);
      expect([items.length, total]).toEqual([expected.length, expected.length]);
    }
    for (const entry of entries.filter(({ userId }) => userId !== user.id)) {
      const outcome = reviewedBy(user).includes(entry) ? '200' : '404 not_found';
      expect(await user.outcome(`GET /media/${entry.photoKey}`)).toBe(outcome);
      expect(await user.outcome(`GET /reviews/${entry.id}/earlier`)).toBe(outcome);
      if (outcome !== '200') {
        expect(await decide(user, entry)).toBe('not_found');
      }
    }
  }

  await Promise.all([ana, bo, mo, max].map(expectToFollowTheRule));
  await ana.ok('DELETE /account', { password: PASSWORD });
  entries = entries.filter(({ userId }) => userId !== ana.id);
  entries.at(-1)!.challenge.creatorId = null;
  await Promise.all([bo, mo, max].map(expectToFollowTheRule));
  expect(await Promise.all(reviewedBy(max).map(entry => decide(max, entry)))).toEqual(
    Array(5).fill('applied'),
  );
});

test.each([
  ['is in the wrong queue', sql`UPDATE pending_reviews SET queue = 'private'`],
  ['is in no queue', sql`DELETE FROM pending_reviews`],
  ['has the wrong audience', sql`UPDATE entries SET audience = 'moderators'`],
  ['was not handed over', sql`UPDATE challenges SET creatorId = NULL`],
])('the check names a pending entry that %s', async (_, damage) => {
  const { challenge } = await publishJanuary(server, { visibility: 'private' });
  const entry = await log(await joinNew(server, challenge), challenge, 'Meal');
  const checkedAndUndone = server.context.db.write(async tx => {
    await tx.execute(damage);
    return Promise.reject(await recount(tx));
  });
  await expect(checkedAndUndone).rejects.toContain(`Wrong reviewers of entry ${entry.id}`);
});
