import { stat } from 'node:fs/promises';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { MEDIA } from '../../models/Media.ts';
import { PHOTO_SIZES, photoPath } from '../media/files.ts';
import { recount } from './recount.ts';

/** An upload that nothing refers to yet may still be on its way to the disk. */
export const IS_ATTACHED = sql`purpose NOT IN ('unattached', 'discarded')`;

export function isStillAttached(db: Reader, key: string): Promise<boolean> {
  return db.exists(sql`FROM media WHERE id = ${key} AND ${IS_ATTACHED}`);
}

async function missingPhotos({ db, folder }: Context): Promise<string[]> {
  const problems: string[] = [];
  for (const id of await db.pluck(MEDIA, 'id', sql`FROM media WHERE ${IS_ATTACHED}`)) {
    for (const file of PHOTO_SIZES.map(size => photoPath(folder, id, size))) {
      const bytes = await stat(file).then(
        ({ size }) => size,
        () => 0,
      );
      if (bytes === 0 && (await isStillAttached(db, id))) {
        problems.push(`Missing photo file ${file}`);
      }
    }
  }
  return problems;
}

export async function findProblems(context: Context): Promise<string[]> {
  return [...(await recount(context.db)), ...(await missingPhotos(context))];
}
