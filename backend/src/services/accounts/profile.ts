import { applyEdit, type Account, type profileInput } from '@wlc/domain';
import type { z } from 'zod';
import type { Context } from '../../context/context.ts';
import { sql } from '../../database/sql.ts';
import { USERS } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { indexName } from '../lookups/nameKeys.ts';
import { lockUser } from '../lookups/users.ts';
import { replacePhotos } from '../media/attachments.ts';
import { allowReportsAgain } from '../reports/closing.ts';
import { readAccount } from './presenter.ts';

export function updateProfile(
  context: Context,
  caller: Caller,
  changes: z.output<typeof profileInput>,
): Promise<Account> {
  return context.db.write(async tx => {
    const user = await lockUser(tx, caller.id);
    const { displayName, goal, avatarKey } = applyEdit(user, changes);
    await replacePhotos(context, tx, [user.avatarKey], [avatarKey], {
      ownerId: user.id,
      purpose: 'avatar',
      recordId: user.id,
      field: 'avatarKey',
    });
    await tx
      .model(USERS)
      .update(
        { displayName, goal, avatarKey },
        { where: { id: user.id }, transaction: tx.transaction },
      );
    if (displayName !== user.displayName) {
      await indexName(tx, user.id, displayName);
      await tx.execute(sql`DELETE FROM cleared_names WHERE userId = ${user.id}`);
    }
    if (displayName !== user.displayName || avatarKey !== user.avatarKey) {
      await allowReportsAgain(tx, 'user', user.id);
    }
    return readAccount(tx, user.id);
  });
}
