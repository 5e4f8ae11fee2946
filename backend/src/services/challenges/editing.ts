import {
  applyEdit,
  challengeInputOn,
  changedFields,
  parseOrRefuse,
  Refusal,
  statusOn,
  type Challenge,
  type ChallengeChanges,
  type ChallengeInput,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES, type ChallengeRow } from '../../models/Challenge.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import { dateIn } from '../../time/timeZones.ts';
import { activitiesOf, presentActivity } from '../lookups/activities.ts';
import { statusFor } from '../lookups/challenges.ts';
import { requireManager } from '../permissions/permissions.ts';
import { allowReportsAgain } from '../reports/closing.ts';
import { addWeeks, missingWeeks } from '../scores/weeks.ts';
import { monthFor, saveActivities } from './authoring.ts';
import { readChallenge } from './browsing.ts';
import { ensureFeatured, lockChallengeWithItsMonth } from './featuring.ts';

const EARLIEST_ZONE = '+14:00';
const ZONES_READ_AT_ONCE = 20;
// Two do, unless another edit changes which weeks are needed. The limit is for wrong counts.
const MOST_ATTEMPTS = 5;

/** Skips along an index from zone to zone, so that it costs the same for any number of people. */
async function hasStartedInAnyZone(
  db: Reader,
  challenge: ChallengeRow,
  now: number,
): Promise<boolean> {
  const hasStartedIn = (zone: string): boolean =>
    statusOn(challenge, dateIn(zone, now)) !== 'scheduled';
  let after = hasStartedIn(EARLIEST_ZONE) ? '' : undefined;
  while (after !== undefined) {
    const zones: string[] = await db.pluck(
      PARTICIPATIONS,
      'timeZone',
      sql`FROM participations WHERE challengeId = ${challenge.id} AND state = 'active'
        AND timeZone > ${after} ORDER BY timeZone LIMIT ${ZONES_READ_AT_ONCE}`,
    );
    if ([...new Set(zones)].some(hasStartedIn)) {
      return true;
    }
    after = zones[ZONES_READ_AT_ONCE - 1];
  }
  return false;
}

async function hasStartedForAnyone(
  { now }: Context,
  db: Reader,
  challenge: ChallengeRow,
): Promise<boolean> {
  const entries = sql`FROM activities a JOIN entries e ON e.activityId = a.id
    WHERE a.challengeId = ${challenge.id}`;
  return (await db.exists(entries)) || hasStartedInAnyZone(db, challenge, now());
}

function wordingOf({
  title,
  description,
  activities,
}: Pick<ChallengeInput, 'title' | 'description' | 'activities'>): string {
  return JSON.stringify([title, description, activities.map(({ name }) => name)]);
}

async function storeEdit(
  tx: Writer,
  challenge: ChallengeRow,
  edited: ChallengeInput,
  changes: ChallengeChanges,
): Promise<void> {
  const { id } = challenge;
  const { title, description, startDate, endDate } = edited;
  const month = monthFor(edited);
  const featuredMonth = month === challenge.month ? challenge.featuredMonth : null;
  await tx
    .model(CHALLENGES)
    .update(
      { title, description, startDate, endDate, month, featuredMonth },
      { where: { id }, transaction: tx.transaction },
    );
  if (changes.activities) {
    await saveActivities(tx, id, changes.activities);
  }
  await ensureFeatured(tx, challenge.month);
  await ensureFeatured(tx, month);
}

/** Makes the edit, or changes nothing and names the weeks that must be added first. */
async function tryEdit(
  context: Context,
  tx: Writer,
  caller: Caller,
  id: string,
  changes: ChallengeChanges,
): Promise<{ saved: Challenge } | { weeksToAdd: number[] }> {
  const view = await lockChallengeWithItsMonth(tx, caller, id, changes.startDate);
  const { challenge } = view;
  requireManager(challenge, caller);
  const activities = (await activitiesOf(tx, id))
    .map(presentActivity)
    .map(({ id, challengeId, ...input }) => input);
  const stored = { ...challenge, activities };
  // An edit that moved the start to today must still succeed when its sender repeats it.
  if (changes.from && changedFields(stored, changes).length === 0) {
    return { saved: await readChallenge(context, caller, id, tx) };
  }
  if (
    statusFor(context, view, caller) !== 'scheduled' ||
    (await hasStartedForAnyone(context, tx, challenge))
  ) {
    throw new Refusal('challenge_started');
  }
  const rules = challengeInputOn(dateIn(caller.timeZone, context.now()), {
    keepsActivities: changes.activities === undefined,
  });
  const edited = parseOrRefuse(rules, applyEdit(stored, changes));
  const weeksToAdd = await missingWeeks(tx, challenge, edited);
  if (weeksToAdd.length > 0) {
    return { weeksToAdd };
  }
  await storeEdit(tx, challenge, edited, changes);
  if (wordingOf(edited) !== wordingOf(stored)) {
    await allowReportsAgain(tx, 'challenge', id);
  }
  return { saved: await readChallenge(context, caller, id, tx) };
}

/** An edit takes effect in its last transaction, and is judged by how the challenge is then. */
export async function updateChallenge(
  context: Context,
  caller: Caller,
  id: string,
  changes: ChallengeChanges,
): Promise<Challenge> {
  for (let attempt = 1; attempt <= MOST_ATTEMPTS; attempt += 1) {
    const outcome = await context.db.write(tx => tryEdit(context, tx, caller, id, changes));
    if ('saved' in outcome) {
      return outcome.saved;
    }
    await addWeeks(context.db, id, outcome.weeksToAdd);
  }
  throw new Error(`The standings of challenge ${id} do not match its participants.`);
}
