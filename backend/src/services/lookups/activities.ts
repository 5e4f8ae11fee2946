import type { Activity } from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { ACTIVITIES, type ActivityRow } from '../../models/Activity.ts';

export function activitiesOf(db: Reader, challengeId: string): Promise<ActivityRow[]> {
  return db.select(
    ACTIVITIES,
    sql`FROM activities WHERE challengeId = ${challengeId} ORDER BY position`,
  );
}

export function presentActivity(row: Omit<ActivityRow, 'position'>): Activity {
  const { id, challengeId, name, points, frequency } = row;
  return { id, challengeId, name, points, proofRequired: row.proofRequired === 1, frequency };
}
