import { PHOTO } from '@wlc/domain';
import { blobOf } from './blobs.ts';
import type { LocalPhoto } from './types.ts';

export async function resizePhoto(original: LocalPhoto): Promise<LocalPhoto & { size: number }> {
  const upright = await createImageBitmap(await blobOf(original));
  URL.revokeObjectURL(original.uri);
  const scale = Math.min(1, PHOTO.longEdge / Math.max(upright.width, upright.height));
  const width = Math.max(1, Math.round(upright.width * scale));
  const height = Math.max(1, Math.round(upright.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // A JPEG has no transparency, and would show it as black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO.quality / 100 });
  return { uri: URL.createObjectURL(jpeg), size: jpeg.size };
}
