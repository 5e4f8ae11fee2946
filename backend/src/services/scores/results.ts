import { Readable } from 'node:stream';
import {
  percentOf,
  pointsToComplete,
  possiblePoints,
  resultsFileName,
  withSharedRanks,
  type Ranked,
} from '@wlc/domain';
import { stringify } from 'csv-stringify/sync';
import { backlog } from '../../config/backlog.ts';
import type { Context } from '../../context/context.ts';
import { INTEGER } from '../../database/columns.ts';
import type { Reader } from '../../database/database.ts';
import { computed } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import { activitiesOf } from '../lookups/activities.ts';
import { findChallengeFor, hasFinalResults } from '../lookups/challenges.ts';
import { participantsAfter, type JoinPosition } from '../lookups/participants.ts';
import { PERSON } from '../lookups/users.ts';
import { requireManager } from '../permissions/permissions.ts';

// Other requests are served between one batch and the next.
const BATCH = 250;
// Programs read these by position, so a new one goes at the end.
const HEADINGS = [
  'rank',
  'name',
  'score',
  'percent',
  'completed',
  'entries sent late',
  'challenge',
  'results',
];
const SENT_LATE = sql`(SELECT COUNT(*) FROM entries e
  WHERE e.userId = p.userId AND e.challengeId = p.challengeId AND e.sentLate = 1)`;
const RESULT = PARTICIPATIONS.as('p')
  .pick('userId', 'score', 'joinedAt')
  .and(PERSON.pick('displayName'))
  .and(computed('sentLate', INTEGER, SENT_LATE));

interface Result {
  name: string | null;
  score: number;
  sentLate: number;
}

/** What is the same on every row. */
interface Sheet {
  possible: number;
  title: string;
  standing: 'final' | 'provisional';
}

/** Results are read in join order, which no approval changes, so everyone appears exactly once. */
async function readResults(db: Reader, challengeId: string): Promise<Result[]> {
  const results: Result[] = [];
  let position: JoinPosition | undefined;
  do {
    const rows = await participantsAfter(
      db,
      RESULT,
      { challengeId, state: 'active' },
      position,
      BATCH,
    );
    results.push(
      ...rows.map(({ displayName, score, sentLate }) => ({ name: displayName, score, sentLate })),
    );
    const last = rows.at(-1);
    position = last && [last.joinedAt, last.userId];
    await backlog.cleared();
  } while (position);
  return results.sort((a, b) => b.score - a.score);
}

async function* csvOf(
  results: Ranked<Result>[],
  { possible, title, standing }: Sheet,
): AsyncGenerator<string> {
  // The byte-order mark makes Excel read UTF-8.
  yield stringify([HEADINGS], { bom: true, record_delimiter: 'windows' });

  for (let start = 0; start < results.length; start += BATCH) {
    const records = results.slice(start, start + BATCH).map(({ rank, row }) => {
      const { name, score, sentLate } = row;
      const completed = score >= pointsToComplete(possible) ? 'yes' : 'no';
      return [rank, name, score, percentOf(score, possible), completed, sentLate, title, standing];
    });
    // A name with a semicolon is quoted, or some locales' spreadsheets would split it.
    yield stringify(records, {
      record_delimiter: 'windows',
      escape_formulas: true,
      quoted_match: ';',
    });
    await backlog.cleared();
  }
}

export async function exportResults(
  context: Context,
  caller: Caller,
  id: string,
): Promise<{ fileName: string; csv: Readable }> {
  const { db } = context;
  const { challenge } = await findChallengeFor(db, caller, id);
  requireManager(challenge, caller);
  const isFinal = hasFinalResults(context, challenge);
  const sheet: Sheet = {
    possible: possiblePoints({ ...challenge, activities: await activitiesOf(db, id) }),
    title: challenge.title,
    standing: isFinal ? 'final' : 'provisional',
  };
  return {
    fileName: resultsFileName(challenge.title, isFinal),
    csv: Readable.from(csvOf(withSharedRanks(await readResults(db, id)), sheet)),
  };
}
