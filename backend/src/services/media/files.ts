import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { flush, OWNER_ONLY, type DataFolder } from '../../config/dataFolder.ts';

const ABANDONED_AFTER_MS = 60 * 60_000;

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Photos are spread over 256 folders by the key's first two characters. */
export function photoPath({ media }: DataFolder, key: string, size: PhotoSize): string {
  return path.join(media, key.slice(0, 2), size === 'full' ? `${key}.jpg` : `${key}.thumb.jpg`);
}

/** Resolves once the files, and their names, would outlast a power cut. */
export async function savePhotoFiles(
  folder: DataFolder,
  key: string,
  jpegs: Record<PhotoSize, Buffer>,
): Promise<void> {
  const shard = path.dirname(photoPath(folder, key, 'full'));
  if (await mkdir(shard, { recursive: true, mode: OWNER_ONLY.folder })) {
    await flush(folder.media);
  }
  await Promise.all(
    PHOTO_SIZES.map(size =>
      writeFile(photoPath(folder, key, size), jpegs[size], { mode: OWNER_ONLY.file, flush: true }),
    ),
  );
  await flush(shard);
}

export async function deletePhotoFiles(folder: DataFolder, key: string): Promise<void> {
  await Promise.all(PHOTO_SIZES.map(size => rm(photoPath(folder, key, size), { force: true })));
}

/** Deletes what a crash left among the incoming uploads. File times are by the system's clock. */
export async function deleteAbandonedUploads({ incoming }: DataFolder): Promise<void> {
  // Not `Date.now`, which tests set weeks ahead: an upload under way would look abandoned.
  const startedAt = new Date().getTime();
  for (const file of (await readdir(incoming)).map(name => path.join(incoming, name))) {
    const writtenAt = await stat(file).then(
      ({ mtimeMs }) => mtimeMs,
      () => Infinity,
    );
    if (startedAt - writtenAt > ABANDONED_AFTER_MS) {
      await rm(file, { force: true });
    }
  }
}
