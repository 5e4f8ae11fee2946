import { PHOTO } from '@wlc/domain';
import { DeviceFault, messageOf } from '../failures.ts';
import { launchPicker } from './picker';
import { resizePhoto } from './resizer';
import type { LocalPhoto, PhotoSource } from './types.ts';

async function prepare(original: LocalPhoto): Promise<LocalPhoto> {
  const { uri, size } = await resizePhoto(original).catch(() => {
    throw new DeviceFault('That file could not be read as a photo. Try a JPEG or PNG.');
  });
  if (size > PHOTO.maxBytes) {
    throw new DeviceFault('That photo is over 5 MB even after resizing. Try another.');
  }
  return { uri };
}

/** The photos that could be used, and what was wrong with any others. */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
): Promise<{ photos: LocalPhoto[]; problem: string | null } | 'denied'> {
  const picked = await launchPicker(source, limit);
  if (picked === 'denied') {
    return picked;
  }
  // Not every picker honours the limit.
  const results = await Promise.allSettled(picked.slice(0, limit).map(prepare));
  const photos = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
  const failure = results.find(result => result.status === 'rejected');
  const share =
    picked.length > 1 ? `${picked.length - photos.length} of ${picked.length} left out. ` : '';
  const cause = failure ? messageOf(failure.reason) : 'There is no room for more photos.';
  return { photos, problem: photos.length < picked.length ? share + cause : null };
}
