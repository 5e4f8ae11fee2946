import type { Database, Writer } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import { lockRows } from '../../database/locks.ts';
import { list, sql } from '../../database/sql.ts';
import { ROWS_PER_STEP, writeInSteps } from '../../database/steps.ts';
import { TOPIC_GROUPS } from '../../models/Group.ts';
import { MEDIA } from '../../models/Media.ts';
import { discardPhotos } from '../media/attachments.ts';

const PHOTO = MEDIA.pick('id', 'purpose', 'recordId');

async function discardSomePhotos(tx: Writer, userId: string): Promise<boolean> {
  // Two ranges of the index, since `<>` would pass over every photo discarded so far.
  const theirs = sql`FROM media ${throughIndex('media_by_owner')} WHERE ownerId = ${userId}`;
  const photos = await tx.select(
    PHOTO,
    sql`${theirs} AND purpose > 'discarded' LIMIT ${ROWS_PER_STEP}`,
  );
  photos.push(
    ...(await tx.select(
      PHOTO,
      sql`${theirs} AND purpose < 'discarded' LIMIT ${ROWS_PER_STEP - photos.length}`,
    )),
  );
  const keys = photos.map(({ id }) => id);
  const groupIds = photos
    .filter(({ purpose }) => purpose === 'cover')
    .map(({ recordId }) => recordId);
  await lockRows(tx, TOPIC_GROUPS, groupIds);
  await tx.execute(
    sql`UPDATE topic_groups SET coverKey = NULL WHERE id IN ${list(groupIds)} AND coverKey IN ${list(keys)}`,
  );
  await discardPhotos(tx, keys);
  return photos.length === ROWS_PER_STEP;
}

/** Call this once a deleted account's messages and posts no longer refer to its photos. */
export function discardPhotosOf(db: Database, userId: string): Promise<void> {
  return writeInSteps(db, tx => discardSomePhotos(tx, userId));
}
