import { Refusal, shiftDate, type Challenge } from '@wlc/domain';
import fc from 'fast-check';
import { createChallenge, decide } from '../../backend/src/testing/challenges.ts';
import type { Client } from '../../backend/src/testing/client.ts';
import { makePhoto } from '../../backend/src/testing/photos.ts';
import { rigPerTest } from './rig.ts';

const rig = rigPerTest();
const { server } = rig;
const HOUR = 60 * 60_000;

const mostly = <Value>(usual: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>, weight = 5) =>
  fc.oneof({ arbitrary: usual, weight }, rare);

const step = fc.record({
  hoursLater: mostly(fc.nat(5), fc.nat(40)),
  /** Milliseconds from the next midnight, for a step that lands on one. */
  atMidnight: mostly<number | null>(fc.constant(null), fc.constantFrom(-1, 0), 10),
  membership: mostly(fc.constant('join'), fc.constantFrom('leave', 'remove'), 12),
  activity: mostly(fc.constant(0), fc.nat(3), 1),
  hasPhoto: mostly(fc.constant(true), fc.constant(false)),
  /** Which earlier entry it names, whatever that entry's activity and status. */
  resubmits: fc.option(fc.nat(), { freq: 2 }),
  forYesterday: mostly(fc.constant(false), fc.constant(true), 3),
  hoursQueued: mostly(fc.constant(0), fc.integer({ min: -30, max: 200 }), 2),
  decision: mostly(fc.constant('rejected'), fc.constantFrom('approved', null), 3),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function changeMembership(member: Client, { id }: Challenge, change: string) {
  const seat = `/challenges/${id}/participants/${member.id}`;
  await rig.moderator.send(change === 'remove' ? `DELETE ${seat}` : `POST ${seat}/readmit`);
  await (change !== 'remove' && member.send(`POST /challenges/${id}/${change}`));
}

/** Resolves to the answer that both gave. */
async function askBoth(member: Client, challenge: Challenge, attempt: Step) {
  const activity = challenge.activities[attempt.activity]!;
  const earlier = challenge.me?.marks ?? [];
  const resubmitOf =
    attempt.resubmits === null ? undefined : earlier[attempt.resubmits % earlier.length]?.id;
  const { forYesterday } = attempt;
  const tappedAt = server.now() - attempt.hoursQueued * HOUR;

  const predicted = rig.phone.app.predictAdmission(
    { challenge, activity, resubmitOf, forYesterday },
    attempt.hasPhoto,
    tappedAt,
  );
  const { body } = await member.send('POST /entries', {
    activityId: activity.id,
    photoKey: attempt.hasPhoto ? await member.upload(await makePhoto(1, 32, 24)) : null,
    loggedAt: new Date(tappedAt).toISOString(),
    resubmitOf,
    forYesterday,
  });

  if ('code' in predicted) {
    expect(body).toEqual(predicted.toJSON());
    return predicted.message;
  }
  const { loggedAt, ...stored } = predicted;
  expect(body).toMatchObject({ ...stored, loggedAt: new Date(loggedAt).toISOString() });
  await (attempt.decision && decide(rig.moderator, body, attempt.decision));
  return stored.resubmittedLater ? 'resubmitted later' : stored.status;
}

test('the app and the server give the same answer to any attempt at an entry', async () => {
  const answers = new Set<string>();
  const history = fc.record({
    timeZone: fc.constantFrom(
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
      'America/Havana',
      'Asia/Kathmandu',
    ),
    // Havana's clocks skip midnight on 14 March, and repeat it on 7 November.
    startDate: fc.constantFrom('2027-03-12', '2027-11-05'),
    steps: fc.array(step, { minLength: 40, maxLength: 40 }),
    longAfter: step,
  });
  await fc.assert(
    fc.asyncProperty(history, async ({ timeZone, startDate, steps, longAfter }) => {
      server.travelTo(Date.parse(startDate) - 20 * HOUR);
      rig.moderator = await server.moderator();
      const member = await server.member('Member', timeZone);
      const challenge = await createChallenge(rig.moderator, {
        startDate,
        endDate: shiftDate(startDate, 4),
        activities: [true, false].flatMap(proofRequired =>
          ['daily', 'once'].map(frequency => ({
            name: `${frequency} ${proofRequired}`,
            points: 5,
            proofRequired,
            frequency,
          })),
        ),
      });
      await rig.signIn(member);
      for (const attempt of [...steps, { ...longAfter, hoursLater: 240, hoursQueued: 320 }]) {
        server.travelTo(server.now() + attempt.hoursLater * HOUR);
        await changeMembership(member, challenge, attempt.membership);
        const known = await rig.fetchChallenge(challenge.id);
        const midnight = known.me?.dayStarts.map(Date.parse).find(start => start > server.now());
        if (midnight && attempt.atMidnight !== null) {
          server.travelTo(midnight + attempt.atMidnight);
        }
        answers.add(await askBoth(member, known, attempt));
      }
    }),
    { seed: 1, numRuns: 8, unbiased: true, endOnFailure: true },
  );

  const refusals = [
    'not_participant',
    'removed',
    'challenge_not_started',
    'challenge_ended',
    'photo_required',
    'already_logged',
  ] as const;
  expect(answers).toEqual(
    new Set([
      'approved',
      'pending',
      'resubmitted later',
      ...refusals.map(code => new Refusal(code).message),
      'That activity or entry was not found.',
      'The challenge had not started yesterday.',
      'The rejected entry is not from yesterday.',
      'This arrived after the challenge stopped taking entries.',
      'An entry can be resubmitted only once after its own day.',
    ]),
  );
});
