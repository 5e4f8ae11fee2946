import type { Role } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { CREDENTIALS } from '../../models/Credential.ts';
import { USERS } from '../../models/User.ts';

/** Resolves to false when there is no such account. */
export async function setRole({ db }: Context, id: string, role: Role): Promise<boolean> {
  const [matched] = await db.write(({ model, transaction }) =>
    model(USERS).update({ role }, { where: { id, deletionRequestedAt: null }, transaction }),
  );
  return matched > 0;
}

const MODERATOR = USERS.as('u').pick('id', 'displayName').and(CREDENTIALS.as('c').pick('email'));

export function listModerators({ db }: Context): Promise<RowOf<typeof MODERATOR>[]> {
  return db.select(
    MODERATOR,
    sql`FROM users u JOIN credentials c ON c.authId = u.authId
    WHERE u.role = 'moderator' ORDER BY u.createdAt`,
  );
}
