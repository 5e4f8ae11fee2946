import { setImmediate } from 'node:timers/promises';
import {
  applyEdit,
  challengeInputOn,
  changedFields,
  parseOrRefuse,
  Refusal,
  statusOn,
  type CalendarDate,
  type Challenge,
  type ChallengeChanges,
  type ChallengeInput,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES, type ChallengeRow } from '../../models/Challenge.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import { dateIn } from '../../time/timeZones.ts';
import { activitiesOf, presentActivity } from '../lookups/activities.ts';
import { findChallengeFor, statusFor } from '../lookups/challenges.ts';
import { requireManager } from '../permissions/permissions.ts';
import { allowReportsAgain } from '../reports/closing.ts';
import { addWeeks, missingWeeks } from '../scores/weeks.ts';
import { monthFor, saveActivities } from './authoring.ts';
import { readChallenge } from './browsing.ts';
import { ensureFeatured, lockChallengeWithItsMonth } from './featuring.ts';

const ZONES_READ_AT_ONCE = 5;
// Two do, unless another edit changes which weeks are needed. The limit is for wrong counts.
const MOST_ATTEMPTS = 5;

interface Edit {
  id: string;
  changes: ChallengeChanges;
  latestDate: CalendarDate | undefined;
}

/**
 * Today's date for the participant whose clock is furthest ahead. It skips along an index from
 * zone to zone, outside any transaction, since there can be hundreds and each is slow to load.
 */
async function latestDateIn({ db, now }: Context, id: string): Promise<CalendarDate | undefined> {
  const dates = new Set<CalendarDate>();
  let after: string | undefined = '';
  while (after !== undefined) {
    const zones: string[] = await db.pluck(
      PARTICIPATIONS,
      'timeZone',
      sql`FROM participations ${throughIndex('participations_by_zone')}
        WHERE challengeId = ${id} AND state = 'active'
        AND timeZone > ${after} ORDER BY timeZone LIMIT ${ZONES_READ_AT_ONCE}`,
    );
    zones.forEach(zone => dates.add(dateIn(zone, now())));
    after = zones[ZONES_READ_AT_ONCE - 1];
    await setImmediate();
  }
  return [...dates].sort().at(-1);
}

async function hasStartedForAnyone(
  db: Reader,
  challenge: ChallengeRow,
  latestDate: CalendarDate | undefined,
): Promise<boolean> {
  return (
    (latestDate !== undefined && statusOn(challenge, latestDate) !== 'scheduled') ||
    db.exists(sql`FROM activities a JOIN entries e ON e.activityId = a.id
      WHERE a.challengeId = ${challenge.id}`)
  );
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
  { id, changes, latestDate }: Edit,
): Promise<{ saved: Challenge } | { weeksToAdd: number[] }> {
  const view = await lockChallengeWithItsMonth(tx, caller, id, changes.startDate);
  const { challenge } = view;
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
    (await hasStartedForAnyone(tx, challenge, latestDate))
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
  requireManager((await findChallengeFor(context.db, caller, id)).challenge, caller);
  for (let attempt = 1; attempt <= MOST_ATTEMPTS; attempt += 1) {
    const edit = { id, changes, latestDate: await latestDateIn(context, id) };
    const outcome = await context.db.write(tx => tryEdit(context, tx, caller, edit));
    if ('saved' in outcome) {
      return outcome.saved;
    }
    await addWeeks(context.db, id, outcome.weeksToAdd);
  }
  throw new Error(`The standings of challenge ${id} do not match its participants.`);
}
