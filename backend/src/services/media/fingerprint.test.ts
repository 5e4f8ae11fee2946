import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { makePhoto } from '../../testing/photos.ts';
import { cleanPhoto } from './decoding.ts';
import { isSamePicture } from './fingerprint.ts';

async function fingerprintOfUpload(jpeg: Buffer) {
  const file = path.join(tmpdir(), `wlc-${randomUUID()}.jpg`);
  await writeFile(file, jpeg);
  return (await cleanPhoto(file).finally(() => rm(file))).fingerprint;
}

async function same(first: Buffer, second: Buffer) {
  return isSamePicture(await fingerprintOfUpload(first), await fingerprintOfUpload(second));
}

/** Bathroom scales on a plain floor: two photos of them differ as little as any two can. */
function scales({ shift = 0, turn = 0, light = 0 }) {
  const svg = `<svg width="900" height="1200"><rect width="100%" height="100%" fill="rgb(${190 + light},${180 + light},${170 + light})"/>
    <g transform="translate(${shift} ${shift / 2}) rotate(${turn} 450 600)">
    <rect x="150" y="260" width="600" height="680" rx="45" fill="#eee"/><rect x="360" y="315" width="180" height="80" fill="#9aa89a"/></g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

test('a picture is the same after any resize and re-compression, and another is not', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.integer({ min: 300, max: 1200 }),
      fc.integer({ min: 25, max: 95 }),
      async (seed, width, quality) => {
        const photo = await makePhoto(seed, 1200, 900);
        expect(
          await same(photo, await sharp(photo).resize(width).jpeg({ quality }).toBuffer()),
        ).toBe(true);
        expect(await same(photo, await makePhoto(seed + 1, 1200, 900))).toBe(false);
      },
    ),
    { seed: 1, numRuns: 12 },
  ));

test('a small sticker does not hide a reuse', async () => {
  const photo = await makePhoto(1, 1200, 900);
  const sticker = { create: { width: 40, height: 50, channels: 3, background: 'black' } } as const;
  expect(
    await same(
      photo,
      await sharp(photo)
        .composite([{ input: sticker }])
        .jpeg()
        .toBuffer(),
    ),
  ).toBe(true);
});

test.each([{ shift: 9 }, { turn: 1.5 }, { light: 6 }])(
  'a new photo of the same scales is no reuse: %j',
  async change => {
    expect(await same(await scales({}), await scales(change))).toBe(false);
  },
);
