import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OWNER_ONLY, type DataFolder } from '../../config/dataFolder.ts';

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Spread over 256 folders by the key's first two characters. */
export function photoPath({ media }: DataFolder, key: string, size: PhotoSize): string {
  return path.join(media, key.slice(0, 2), size === 'full' ? `${key}.jpg` : `${key}.thumb.jpg`);
}

async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder, and its file system journals names anyway.
  if (process.platform !== 'win32') {
    const handle = await open(folder);
    await handle.sync().finally(() => handle.close());
  }
}

/** Resolves once the files, and their names, would outlast a power cut. */
export async function savePhotoFiles(
  folder: DataFolder,
  key: string,
  jpegs: Record<PhotoSize, Buffer>,
): Promise<void> {
  const shard = path.dirname(photoPath(folder, key, 'full'));
  if (await mkdir(shard, { recursive: true, mode: OWNER_ONLY.folder })) {
    await flushFolder(folder.media);
  }
  await Promise.all(
    PHOTO_SIZES.map(size =>
      writeFile(photoPath(folder, key, size), jpegs[size], { mode: OWNER_ONLY.file, flush: true }),
    ),
  );
  await flushFolder(shard);
}

export async function deletePhotoFiles(folder: DataFolder, key: string): Promise<void> {
  await Promise.all(PHOTO_SIZES.map(size => rm(photoPath(folder, key, size), { force: true })));
}
