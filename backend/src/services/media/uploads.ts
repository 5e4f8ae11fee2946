import { randomBytes } from 'node:crypto';
import type { Context } from '../../context/context.ts';
import { list, sql } from '../../database/sql.ts';
import { betweenSteps, changeInSteps, ROWS_PER_STEP } from '../../database/steps.ts';
import { MEDIA } from '../../models/Media.ts';
import type { Sender } from '../../rateLimits/fairQueue.ts';
import type { Caller } from '../../requests/caller.ts';
import { lockUser } from '../lookups/users.ts';
import { discardPhotos, UNATTACHED_MS } from './attachments.ts';
import { cleanPhoto } from './decoding.ts';
import { deleteAbandonedUploads, deletePhotoFiles, savePhotoFiles } from './files.ts';

const UNATTACHED_KEPT = 50;

interface Upload {
  sender?: Sender;
  /** How much of the daily limit the upload has taken so far. */
  countedKb?: number;
}

export async function storeUpload(
  context: Context,
  caller: Caller,
  file: string,
  { sender, countedKb = 0 }: Upload = {},
): Promise<string> {
  const { fingerprint, ...jpegs } = await cleanPhoto(file, sender);
  // A heavily compressed photo takes more room once it has been rebuilt.
  const amount = Math.ceil((jpegs.full.length + jpegs.thumb.length) / 1024) - countedKb;
  if (amount > 0) {
    await context.limits.spend({ kind: 'uploadKb', who: caller.id, amount });
  }
  const key = randomBytes(16).toString('hex');
  // The row goes first, so that a crash leaves no file that the sweep does not know of.
  await context.db.write(async tx => {
    await lockUser(tx, caller.id);
    const unattached = await tx.pluck(
      MEDIA,
      'id',
      sql`FROM media WHERE ownerId = ${caller.id} AND purpose = 'unattached' ORDER BY seq DESC`,
    );
    await discardPhotos(tx, unattached.slice(UNATTACHED_KEPT - 1));
    await tx.insert(MEDIA, {
      id: key,
      ownerId: caller.id,
      purpose: 'unattached',
      recordId: null,
      fingerprint,
      createdAt: context.now(),
    });
  });
  await savePhotoFiles(context.folder, key, jpegs);
  return key;
}

/** Deletes discarded photos, and uploads that nothing was attached to in time. */
export async function sweepPhotos({ db, folder, now }: Context): Promise<void> {
  await deleteAbandonedUploads(folder);
  await changeInSteps(
    db,
    sql`UPDATE media SET purpose = 'discarded'
    WHERE purpose = 'unattached' AND createdAt <= ${now() - UNATTACHED_MS}`,
  );
  for (;;) {
    await betweenSteps(db);
    const keys = await db.pluck(
      MEDIA,
      'id',
      sql`FROM media WHERE purpose = 'discarded' LIMIT ${ROWS_PER_STEP}`,
    );
    if (keys.length === 0) {
      return;
    }
    await Promise.all(keys.map(key => deletePhotoFiles(folder, key)));
    await db.write(tx => tx.execute(sql`DELETE FROM media WHERE id IN ${list(keys)}`));
  }
}
