import { Refusal } from '@wlc/domain';
import { z } from 'zod';
import { uploadPhoto } from '../api/media.ts';
import { isRefusal } from '../failures.ts';
import type { EditedRecord, RecordEditor } from '../recordEditor.ts';
import type { ChosenPhoto, UploadedPhoto } from './types.ts';

export const chosenPhotosField = z.array(z.custom<ChosenPhoto>());

export function photosWithKeys(...keys: (string | null | undefined)[]): UploadedPhoto[] {
  return keys.flatMap(key => (key ? [{ key }] : []));
}

export function keysOf(photos: ChosenPhoto[]): string[] {
  return photos.flatMap(photo => ('key' in photo ? photo.key : []));
}

export function describePhotos({ length }: ChosenPhoto[]): string {
  return ['no photo', 'another photo'][length] ?? `a set of ${length} photos`;
}

// Saving a form again must name the same keys, or it would read as another change.
const uploadedKeys = new Map<string, string>();

/** Runs `save` with the photos as the server knows them, after uploading those that it lacks. */
export async function withUploadedPhotos<Result>(
  photos: ChosenPhoto[],
  save: (uploaded: UploadedPhoto[]) => Promise<Result>,
): Promise<Result> {
  const uploaded = await Promise.all(
    photos.map(async photo => {
      if ('key' in photo) {
        return photo;
      }
      const key = uploadedKeys.get(photo.uri) ?? (await uploadPhoto(photo));
      uploadedKeys.set(photo.uri, key);
      return { key };
    }),
  );
  return save(uploaded).catch((error: unknown) => {
    if (isRefusal(error, 'bad_media_key')) {
      uploadedKeys.clear();
    }
    throw error;
  });
}

/** Saves an edit with its photos, but for those deleted elsewhere, which the server no longer has. */
export async function saveWithPhotos<Values extends { photos: ChosenPhoto[] }>(
  editor: RecordEditor<Values>,
  values: Values,
  record: EditedRecord<Values>,
): Promise<void> {
  const stillExists = (photo: ChosenPhoto): boolean =>
    'uri' in photo || keysOf(editor.lastSeen.photos).includes(photo.key);
  try {
    await withUploadedPhotos(values.photos.filter(stillExists), photos =>
      editor.save({ ...values, photos }, record),
    );
  } catch (error) {
    if (
      isRefusal(error, 'edit_conflict') &&
      error.fields?.photos &&
      !values.photos.every(stillExists)
    ) {
      const photos = `${error.fields.photos} What was deleted there stays deleted.`;
      throw new Refusal('edit_conflict', error.message, { ...error.fields, photos });
    }
    throw error;
  }
}
