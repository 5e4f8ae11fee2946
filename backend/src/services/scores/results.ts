import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { percentOf, pointsToComplete, possiblePoints } from '@wlc/domain';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { Caller } from '../../requests/caller.ts';
import { activitiesOf } from '../lookups/activities.ts';
import { findChallengeFor } from '../lookups/challenges.ts';
import { participantsAfter, type JoinPosition } from '../lookups/participants.ts';
import { requireManager } from '../permissions/permissions.ts';

// Other requests are served between one batch and the next.
const BATCH = 250;
const HEADINGS = ['rank', 'name', 'score', 'percent', 'completed', 'entries sent late'];
const SENT_LATE = sql`, (SELECT COUNT(*) FROM entries e
  WHERE e.userId = p.userId AND e.challengeId = p.challengeId AND e.sentLate = 1) AS sentLate`;

interface Result {
  name: string | null;
  score: number;
  sentLate: number;
}

/** Results are read in join order, which no approval changes, so everyone appears exactly once. */
async function readResults(db: Reader, challengeId: string): Promise<Result[]> {
  const results: Result[] = [];
  let position: JoinPosition | undefined;
  do {
    const rows = await participantsAfter<{ sentLate: number }>(
      db,
      { challengeId, state: 'active' },
      position,
      BATCH,
      SENT_LATE,
    );
    results.push(
      ...rows.map(({ displayName, score, sentLate }) => ({ name: displayName, score, sentLate })),
    );
    const last = rows.at(-1);
    position = last && [last.joinedAt, last.userId];
    await setImmediate();
  } while (position);
  return results.sort((a, b) => b.score - a.score);
}

async function* csvOf(results: Result[], possible: number): AsyncGenerator<string> {
  // The byte-order mark makes Excel read UTF-8.
  yield stringify([HEADINGS], { bom: true, record_delimiter: 'windows' });
  let rank = 0;
  for (let start = 0; start < results.length; start += BATCH) {
    const records = results.slice(start, start + BATCH).map(({ name, score, sentLate }, offset) => {
      if (score !== results[start + offset - 1]?.score) {
        rank = start + offset + 1;
      }
      const completed = score >= pointsToComplete(possible) ? 'yes' : 'no';
      return [rank, name, score, percentOf(score, possible), completed, sentLate];
    });
    // A name with a semicolon is quoted, or some locales' spreadsheets would split it.
    yield stringify(records, {
      record_delimiter: 'windows',
      escape_formulas: true,
      quoted_match: ';',
    });
    await setImmediate();
  }
}

export async function exportResults(
  { db }: Context,
  caller: Caller,
  id: string,
): Promise<Readable> {
  const { challenge } = await findChallengeFor(db, caller, id);
  requireManager(challenge, caller);
  const possible = possiblePoints({ ...challenge, activities: await activitiesOf(db, id) });
  return Readable.from(csvOf(await readResults(db, id), possible));
}
