import { Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { sql } from '../../database/sql.ts';

export async function checkHealth({ db }: Context): Promise<void> {
  await db.exists(sql`FROM migrations`).catch(() => {
    throw new Refusal('unavailable', 'The database does not answer.');
  });
}
