import type { Account, Role } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { sql } from '../../database/sql.ts';

/** False when there is no such account. */
export async function setRole({ db }: Context, id: string, role: Role): Promise<boolean> {
  const [matched] = await db.write(({ models, transaction }) =>
    models.User.update({ role }, { where: { id, deletionRequestedAt: null }, transaction }),
  );
  return matched > 0;
}

export function listModerators({
  db,
}: Context): Promise<Pick<Account, 'id' | 'email' | 'displayName'>[]> {
  return db.select(sql`
    SELECT u.id, c.email, u.displayName FROM users u JOIN credentials c ON c.authId = u.authId
    WHERE u.role = 'moderator' ORDER BY u.createdAt`);
}
