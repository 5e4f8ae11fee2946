import { Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { MediaRow } from '../../models/Media.ts';
import type { Caller } from '../../requests/caller.ts';
import { isInAudience } from '../permissions/permissions.ts';
import { photoPath, type PhotoSize } from './files.ts';

type Photo = Pick<MediaRow, 'id' | 'ownerId' | 'purpose' | 'recordId'>;
type Rule = (db: Reader, caller: Caller, photo: Photo) => boolean | Promise<boolean>;

async function isReportedTo(
  db: Reader,
  caller: Caller,
  { recordId, purpose }: Photo,
): Promise<boolean> {
  return (
    caller.role === 'moderator' &&
    (await db.first(sql`
      SELECT 1 FROM reports
      WHERE targetId = ${recordId} AND targetType = ${purpose} AND state = 'open'`)) !== undefined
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
    const entry = await db.first<Parameters<typeof isInAudience>[0]>(sql`
      SELECT e.audience, c.creatorId FROM entries e JOIN challenges c ON c.id = e.challengeId
      WHERE e.id = ${photo.recordId}`);
    return entry !== undefined && isInAudience(entry, caller);
  },
  async post(db, caller, photo) {
    const visible = await db.first(sql`
      SELECT 1 FROM posts WHERE id = ${photo.recordId} AND (hidden = 0 OR authorId = ${caller.id})`);
    return visible !== undefined || isReportedTo(db, caller, photo);
  },
  async message(db, caller, photo) {
    const inChat = await db.first(sql`
      SELECT 1 FROM messages m JOIN participations p ON p.challengeId = m.challengeId
      WHERE m.id = ${photo.recordId} AND p.userId = ${caller.id} AND p.state = 'active'`);
    return inChat !== undefined || isReportedTo(db, caller, photo);
  },
};

/** The file of a photo that the caller may see. Any other photo does not exist for them. */
export async function visiblePhotoPath(
  { db, folder }: Context,
  caller: Caller,
  key: string,
  size: PhotoSize,
): Promise<string> {
  const photo = await db.first<Photo>(
    sql`SELECT id, ownerId, purpose, recordId FROM media WHERE id = ${key}`,
  );
  if (!photo || !(await MAY_SEE[photo.purpose](db, caller, photo))) {
    throw new Refusal('not_found');
  }
  return photoPath(folder, photo.id, size);
}
