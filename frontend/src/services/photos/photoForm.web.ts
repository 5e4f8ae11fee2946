import { blobOf } from './blobs.ts';
import type { LocalPhoto } from './types.ts';

export async function photoForm(photo: LocalPhoto): Promise<FormData> {
  const form = new FormData();
  form.append('file', await blobOf(photo), 'photo.jpg');
  return form;
}
