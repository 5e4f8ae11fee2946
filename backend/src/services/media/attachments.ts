import { fieldRefusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { executeForValues } from '../../database/batches.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { MediaRow } from '../../models/Media.ts';

export const UNATTACHED_MS = 24 * 60 * 60_000;

type Keys = readonly (string | null | undefined)[];

interface Attachment {
  ownerId: string;
  purpose: Exclude<MediaRow['purpose'], 'unattached' | 'reported' | 'discarded'>;
  recordId: string;
  /** The input field that a refusal points at. */
  field: string;
}

function given(keys: Keys): string[] {
  return keys.filter(key => typeof key === 'string');
}

/** Only its uploader can attach a key, and to one record. */
export async function attachPhotos(
  { now }: Context,
  tx: Writer,
  keys: Keys,
  { ownerId, purpose, recordId, field }: Attachment,
): Promise<void> {
  for (const key of given(keys)) {
    const attached = await tx.execute(sql`
      UPDATE media SET purpose = ${purpose}, recordId = ${recordId}
      WHERE id = ${key} AND ownerId = ${ownerId} AND purpose = 'unattached'
        AND createdAt > ${now() - UNATTACHED_MS}`);
    // MySQL ignores trailing spaces when it compares, and the record would keep them.
    if (attached === 0 || key.endsWith(' ')) {
      throw fieldRefusal('bad_media_key', field);
    }
  }
}

/** Nobody can see a discarded photo; `sweepPhotos` deletes the files. */
export function discardPhotos(tx: Writer, keys: Keys): Promise<void> {
  return executeForValues(
    tx,
    given(keys),
    ids => sql`UPDATE media SET purpose = 'discarded' WHERE id IN ${ids}`,
  );
}

/** For photos that leave a record which stays. One that was reported is kept for the moderators. */
export function dropPhotos(tx: Writer, keys: Keys): Promise<void> {
  return executeForValues(
    tx,
    given(keys),
    ids => sql`UPDATE media SET purpose = CASE WHEN EXISTS (
      SELECT 1 FROM reported_copies c WHERE c.targetId = media.recordId AND INSTR(c.imageKeys, media.id) > 0
    ) THEN 'reported' ELSE 'discarded' END WHERE id IN ${ids}`,
  );
}

/** For an edit: attaches the keys that are new, and drops those that are gone. */
export async function replacePhotos(
  context: Context,
  tx: Writer,
  before: Keys,
  after: Keys,
  attachment: Attachment,
): Promise<void> {
  const added = after.filter((key, at) => !before.includes(key) || after.indexOf(key) < at);
  await attachPhotos(context, tx, added, attachment);
  await dropPhotos(
    tx,
    before.filter(key => !after.includes(key)),
  );
}
