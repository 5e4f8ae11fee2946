import { Refusal } from '@wlc/domain';
import { sql } from '../database/sql.ts';
import type { Context } from './context.ts';

export async function checkHealth({ db }: Context): Promise<void> {
  await db.first(sql`SELECT 1 FROM migrations`).catch(() => {
    throw new Refusal('unavailable', 'The database does not answer.');
  });
}
