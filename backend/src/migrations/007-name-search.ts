import { nameKeys } from '@wlc/domain';
import { inBatches } from '../database/batches.ts';
import { insertInto } from '../database/inserts.ts';
import { sql } from '../database/sql.ts';
import { NAME_KEYS } from '../models/NameKey.ts';
import { USERS } from '../models/User.ts';
import { createTable, type MigrationContext } from './table.ts';

export async function indexNames(context: MigrationContext): Promise<void> {
  const { tx } = context;
  await createTable(context, 'name_keys', {
    columns: `
      userId CHAR(36) NOT NULL,
      nameKey VARCHAR(30) NOT NULL,
      PRIMARY KEY (userId, nameKey),
      FOREIGN KEY (userId) REFERENCES users (id)`,
    indexes: { in_order: 'nameKey, userId' },
  });
  await tx.execute(sql`DELETE FROM name_keys`);
  const users = await tx.select(USERS.pick('id', 'displayName'), sql`FROM users`);
  const rows = users.flatMap(({ id, displayName }) =>
    nameKeys(displayName ?? '').map(nameKey => ({ userId: id, nameKey })),
  );
  for (const batch of inBatches(rows)) {
    await tx.execute(insertInto(NAME_KEYS, batch));
  }
}
