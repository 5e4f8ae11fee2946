import { PHOTO } from '@wlc/domain';
import { DeviceFault } from '../failures.ts';
import { launchPicker } from './picker';
import { resizePhoto } from './resizer';
import type { LocalPhoto, PhotoSource, Picked } from './types.ts';

async function prepare(original: LocalPhoto): Promise<LocalPhoto> {
  const { uri, size } = await resizePhoto(original).catch(() => {
    throw new DeviceFault('That file could not be read as a photo. Try a JPEG or PNG.');
  });
  if (size > PHOTO.maxBytes) {
    throw new DeviceFault('That photo is over 5 MB even after resizing. Try another.');
  }
  return { uri };
}

export async function pickPhotos(source: PhotoSource, limit: number): Promise<Picked> {
  const picked = await launchPicker(source, limit);
  // Not every picker honours the limit.
  return picked === 'denied' ? picked : Promise.all(picked.slice(0, limit).map(prepare));
}
