import { PHOTO, Refusal } from '@wlc/domain';
import pLimit from 'p-limit';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import type { PhotoSize } from './files.ts';
import { fingerprintOf } from './fingerprint.ts';
import { shrinkInOwnProcess } from './heavyDecoding.ts';

// No upload is seen twice, and no other format's decoder should ever read one.
sharp.cache(false);
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// Mere warnings are let through: some phones' cameras always cause one.
const READING = { failOn: 'error', limitInputPixels: false, autoOrient: true } as const;

// Bounds the memory that uploads take, however many arrive.
const twoAtATime = pLimit(2);

export interface CleanPhoto extends Record<PhotoSize, Buffer> {
  fingerprint: string;
}

interface Pixels {
  data: Buffer;
  info: OutputInfo;
}

function refuseAsUnreadable(): never {
  throw new Refusal('not_a_jpeg');
}

function shrink(picture: Sharp, edge: number): Promise<Pixels> {
  return picture
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

function pictureOf({ data, info: { width, height, channels } }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

async function rebuild(upload: Buffer): Promise<CleanPhoto> {
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    refuseAsUnreadable();
  }
  const original = sharp(upload, READING);
  const { width, height, isProgressive } = await original.metadata().catch(refuseAsUnreadable);
  if (width * height > PHOTO.maxPixels) {
    throw new Refusal('too_large', `A photo can have at most ${PHOTO.maxPixels / 1e6} megapixels.`);
  }
  const isHeavy = isProgressive && width * height > PHOTO.longEdge ** 2;
  const source = isHeavy
    ? sharp(await shrinkInOwnProcess(upload, READING).catch(refuseAsUnreadable))
    : original;
  const full = await shrink(source, PHOTO.longEdge).catch(refuseAsUnreadable);
  const thumb = await shrink(pictureOf(full), PHOTO.thumbnailEdge);
  return {
    full: await pictureOf(full).jpeg({ quality: PHOTO.quality }).toBuffer(),
    thumb: await pictureOf(thumb).jpeg({ quality: PHOTO.quality }).toBuffer(),
    fingerprint: await fingerprintOf(pictureOf(thumb)),
  };
}

/** Upright, no larger than the limit, and rebuilt from its pixels so that no metadata is left. */
export function cleanPhoto(readUpload: () => Promise<Buffer>): Promise<CleanPhoto> {
  return twoAtATime(async () => rebuild(await readUpload()));
}
