import { mayReview, Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { MEDIA } from '../../models/Media.ts';
import type { Caller } from '../../requests/caller.ts';
import { findReviewable } from '../lookups/entries.ts';
import { photoPath, type PhotoSize } from './files.ts';

const PHOTO_USE = MEDIA.pick('id', 'ownerId', 'purpose', 'recordId');

type Photo = RowOf<typeof PHOTO_USE>;
type Rule = (db: Reader, caller: Caller, photo: Photo) => boolean | Promise<boolean>;

async function isReportedTo(
  db: Reader,
  caller: Caller,
  { recordId, purpose }: Photo,
): Promise<boolean> {
  return (
    caller.role === 'moderator' &&
    (await db.exists(sql`FROM reports
      WHERE targetId = ${recordId} AND targetType = ${purpose} AND state = 'open'`))
  );
}

const MAY_SEE: Record<Photo['purpose'], Rule> = {
  discarded: () => false,
  unattached: (_db, caller, photo) => photo.ownerId === caller.id,
  avatar: () => true,
  cover: () => true,
  async proof(db, caller, photo) {
    if (photo.ownerId === caller.id) {
      return true;
    }
    const entry = await findReviewable(db, photo.recordId);
    return entry !== undefined && mayReview(caller, entry);
  },
  async post(db, caller, photo) {
    const visible = await db.exists(
      sql`FROM posts WHERE id = ${photo.recordId} AND (hidden = 0 OR authorId = ${caller.id})`,
    );
    return visible || isReportedTo(db, caller, photo);
  },
  async message(db, caller, photo) {
    const inChat =
      await db.exists(sql`FROM messages m JOIN participations p ON p.challengeId = m.challengeId
      WHERE m.id = ${photo.recordId} AND p.userId = ${caller.id} AND p.state = 'active'`);
    return inChat || isReportedTo(db, caller, photo);
  },
};

/** The file of a photo that the caller may see. Any other photo does not exist for them. */
export async function visiblePhotoPath(
  { db, folder }: Context,
  caller: Caller,
  key: string,
  size: PhotoSize,
): Promise<string> {
  const photo = await db.first(PHOTO_USE, sql`FROM media WHERE id = ${key}`);
  if (!photo || !(await MAY_SEE[photo.purpose](db, caller, photo))) {
    throw new Refusal('not_found');
  }
  return photoPath(folder, photo.id, size);
}
