import { photoForm } from '../photos/photoForm';
import type { ChosenPhoto, LocalPhoto } from '../photos/types.ts';
import { call } from './call.ts';

// A slow upload may take as long as it needs, provided that it keeps moving.
const STALLED_AFTER_MS = 60_000;

interface Upload {
  userId?: string;
  onProgress?: (fraction: number) => void;
}

export async function uploadPhoto(
  photo: LocalPhoto,
  { userId, onProgress }: Upload = {},
): Promise<string> {
  const data = await photoForm(photo);
  const stall = new AbortController();
  let watchdog = setTimeout(() => stall.abort(), STALLED_AFTER_MS);
  try {
    const { key } = await call(
      'uploadMedia',
      {},
      {
        userId,
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: stall.signal,
        onUploadProgress({ progress = 0 }) {
          clearTimeout(watchdog);
          watchdog = setTimeout(() => stall.abort(), STALLED_AFTER_MS);
          onProgress?.(progress);
        },
      },
    );
    return key;
  } finally {
    clearTimeout(watchdog);
  }
}

/** A photo's key, after uploading the photo if it is still only on this device. */
export async function keyOf(photo: ChosenPhoto): Promise<string> {
  return 'key' in photo ? photo.key : uploadPhoto(photo);
}
