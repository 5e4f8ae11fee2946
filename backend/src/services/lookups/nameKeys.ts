import { nameKeys } from '@wlc/domain';
import type { Writer } from '../../database/database.ts';
import { insertInto } from '../../database/inserts.ts';
import { sql } from '../../database/sql.ts';
import { NAME_KEYS } from '../../models/NameKey.ts';

/** Call this wherever a user's name is set or cleared. */
export async function indexName(tx: Writer, userId: string, name: string | null): Promise<void> {
  const rows = nameKeys(name ?? '').map(nameKey => ({ userId, nameKey }));
  await tx.execute(sql`DELETE FROM name_keys WHERE userId = ${userId}`);
  if (rows.length > 0) {
    await tx.execute(insertInto(NAME_KEYS, rows));
  }
}
