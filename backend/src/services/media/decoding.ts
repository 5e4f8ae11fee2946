import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { PHOTO, Refusal } from '@wlc/domain';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { FairQueue, type Sender } from '../../rateLimits/fairQueue.ts';
import type { PhotoSize } from './files.ts';
import { fingerprintOf } from './fingerprint.ts';
import { shrinkInOwnProcess } from './heavyDecoding.ts';

// No upload is seen twice, and no other format's decoder should ever read one.
sharp.cache(false);
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// Mere warnings are let through: some phones' cameras always cause one.
const READING = { failOn: 'error', limitInputPixels: false, autoOrient: true } as const;

// Optimised coding saves a few per cent of the file, and holds the whole picture in memory to do so.
const WRITING = { quality: PHOTO.quality, optimiseCoding: false };

// These bound the memory that uploads take, however many arrive. A heavy photo waits apart, so that
// it holds up none of the app's.
const decodings = new FairQueue({ what: 'photos', running: { all: 2 }, waiting: { all: 200 } });
const heavyDecodings = new FairQueue({
  what: 'very large photos',
  running: { all: 1 },
  waiting: { all: 64 },
});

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

function shrunk(picture: Sharp, edge: number): Sharp {
  return picture.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

function pictureOf({ data, info: { width, height, channels } }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

/** Reads only the header, and refuses what is no JPEG or has too many pixels. */
async function isHeavy(upload: string): Promise<boolean> {
  const start = await buffer(createReadStream(upload, { end: JPEG_START.length - 1 }));
  if (!start.equals(JPEG_START)) {
    refuseAsUnreadable();
  }
  const { width, height, isProgressive } = await sharp(upload, READING)
    .metadata()
    .catch(refuseAsUnreadable);
  if (width * height > PHOTO.maxPixels) {
    throw new Refusal('too_large', `A photo can have at most ${PHOTO.maxPixels / 1e6} megapixels.`);
  }
  return isProgressive && width * height > PHOTO.longEdge ** 2;
}

function rebuild(upload: string): Promise<Buffer> {
  return shrunk(sharp(upload, READING), PHOTO.longEdge)
    .jpeg(WRITING)
    .toBuffer()
    .catch(refuseAsUnreadable);
}

async function withThumbnail(full: Buffer): Promise<CleanPhoto> {
  // The thumbnail is made from the JPEG, which decodes straight to a fraction of its size.
  const thumb = await shrunk(sharp(full), PHOTO.thumbnailEdge)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    full,
    thumb: await pictureOf(thumb).jpeg(WRITING).toBuffer(),
    fingerprint: await fingerprintOf(pictureOf(thumb)),
  };
}

/** The photo upright, within the size limit, and rebuilt from its pixels to leave no metadata. */
export async function cleanPhoto(
  file: string,
  sender: Sender = { address: '', account: '' },
): Promise<CleanPhoto> {
  const photo = await decodings.run(sender, async () =>
    (await isHeavy(file)) ? undefined : withThumbnail(await rebuild(file)),
  );
  return (
    photo ??
    heavyDecodings.run(sender, async () =>
      withThumbnail(
        await shrinkInOwnProcess(
          file,
          { reading: READING, writing: WRITING },
          { left: sender.left },
        ),
      ),
    )
  );
}
