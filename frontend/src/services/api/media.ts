import { photoForm } from '../photos/photoForm';
import type { LocalPhoto } from '../photos/types.ts';
import { call } from './call.ts';

// A slow upload may take as long as it needs, provided that it keeps moving.
const STALLED_AFTER_MS = 60_000;

interface Upload {
  userId?: string;
  onProgress?: (fraction: number) => void;
  /** Lets the caller stop the upload too. */
  controller?: AbortController;
}

export async function uploadPhoto(
  photo: LocalPhoto,
  { userId, onProgress, controller = new AbortController() }: Upload = {},
): Promise<string> {
  const data = await photoForm(photo);
  let watchdog = setTimeout(() => controller.abort(), STALLED_AFTER_MS);
  try {
    const { key } = await call(
      'uploadMedia',
      {},
      {
        userId,
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: controller.signal,
        onUploadProgress({ progress = 0 }) {
          clearTimeout(watchdog);
          watchdog = setTimeout(() => controller.abort(), STALLED_AFTER_MS);
          onProgress?.(progress);
        },
      },
    );
    return key;
  } finally {
    clearTimeout(watchdog);
  }
}
