import { mayReview, Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { MEDIA } from '../../models/Media.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import { POSTS } from '../../models/Post.ts';
import type { Caller } from '../../requests/caller.ts';
import { findReviewable } from '../lookups/entries.ts';
import { isNotDeleted, MESSAGE_EXISTS, POST_EXISTS } from '../lookups/visibility.ts';
import { photoPath, type PhotoSize } from './files.ts';

const PHOTO_USE = MEDIA.pick('id', 'ownerId', 'purpose', 'recordId');

type Photo = RowOf<typeof PHOTO_USE>;
type Rule = (db: Reader, caller: Caller, photo: Photo) => boolean | Promise<boolean>;

async function isReportedTo(db: Reader, caller: Caller, { recordId }: Photo): Promise<boolean> {
  return (
    caller.role === 'moderator' &&
    (await db.exists(sql`FROM reported_items WHERE targetId = ${recordId}`))
  );
}

const MAY_SEE: Record<Photo['purpose'], Rule> = {
  discarded: () => false,
  unattached: (_db, caller, photo) => photo.ownerId === caller.id,
  avatar: () => true,
  cover: () => true,
  reported: isReportedTo,
  async proof(db, caller, photo) {
    if (photo.ownerId === caller.id) {
      return true;
    }
    const entry = await findReviewable(db, photo.recordId);
    return entry !== undefined && mayReview(caller, entry);
  },
  async post(db, caller, photo) {
    const post = await db.first(
      POSTS.as('p').pick('hidden'),
      sql`FROM posts p WHERE p.id = ${photo.recordId} AND ${POST_EXISTS}`,
    );
    return (
      post !== undefined &&
      (post.hidden === 0 || photo.ownerId === caller.id || isReportedTo(db, caller, photo))
    );
  },
  async message(db, caller, photo) {
    const message = await db.first(
      PARTICIPATIONS.as('p').pick('state').orNull(),
      sql`FROM messages m
      LEFT JOIN participations p ON p.challengeId = m.challengeId AND p.userId = ${caller.id}
      WHERE m.id = ${photo.recordId} AND ${MESSAGE_EXISTS}`,
    );
    return message !== undefined && (message.state === 'active' || isReportedTo(db, caller, photo));
  },
};

/** The file of a photo that the caller may see. Any other photo does not exist for them. */
export async function visiblePhotoPath(
  { db, folder }: Context,
  caller: Caller,
  key: string,
  size: PhotoSize,
): Promise<string> {
  const photo = await db.first(
    PHOTO_USE,
    sql`FROM media WHERE id = ${key} AND ${isNotDeleted(sql`ownerId`)}`,
  );
  if (!photo || !(await MAY_SEE[photo.purpose](db, caller, photo))) {
    throw new Refusal('not_found');
  }
  return photoPath(folder, photo.id, size);
}
