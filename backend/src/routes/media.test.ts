import fs from 'node:fs/promises';
import sharp from 'sharp';
import { runUpkeep } from '../jobs/upkeep.ts';
import { createChallenge, log } from '../testing/challenges.ts';
import type { Client } from '../testing/client.ts';
import { makePhoto } from '../testing/photos.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const download = async (member: Client, key: string, query = '') =>
  (await member.send(`GET /media/${key}${query}`)).body as Buffer;
const greys = (jpeg: Buffer) =>
  sharp(jpeg).resize(8, 8, { fit: 'fill' }).greyscale().raw().toBuffer();
const storedFiles = async () =>
  (await fs.readdir(server.context.settings.dataDir, { recursive: true })).filter(name =>
    /jpg$|incoming./.test(name),
  );

async function refusalOf(member: Client, file: Buffer, field = 'file') {
  const { status, body } = await member.raw('POST /media').attach(field, file, 'photo.jpg');
  return `${status} ${body.code}`;
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'orientation %i comes out upright, at 1600 px, with no metadata',
  async orientation => {
    const ana = await server.member();
    const exif = {
      IFD0: { Make: 'Camera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    };
    const tagged = await sharp(await makePhoto(3, 1800, 1200))
      .withMetadata({ orientation })
      .withExifMerge(exif)
      .jpeg()
      .toBuffer();
    const key = await ana.upload(tagged);
    const stored = await download(ana, key);
    const sideways = orientation > 4;
    const { width, height, ...rest } = await sharp(stored).metadata();
    expect([width, height]).toEqual(sideways ? [1067, 1600] : [1600, 1067]);
    expect([rest.exif, rest.icc, rest.xmp, rest.orientation]).toEqual([
      undefined,
      undefined,
      undefined,
      undefined,
    ]);
    const [got, wanted] = [
      await greys(stored),
      await greys(await sharp(tagged).autoOrient().toBuffer()),
    ];
    expect(Math.max(...got.map((grey, at) => Math.abs(grey - wanted[at]!)))).toBeLessThan(8);
    expect(
      (await sharp(await download(ana, key, '?size=thumb')).metadata())[
        sideways ? 'height' : 'width'
      ],
    ).toBe(400);
  },
);

test('a large progressive photo comes out the same way, and a cut-off one is refused', async () => {
  const ana = await server.member();
  const photo = await sharp(await makePhoto(3, 2400, 1600))
    .withMetadata({ orientation: 6 })
    .jpeg({ progressive: true })
    .toBuffer();
  expect(await sharp(await download(ana, await ana.upload(photo))).metadata()).toMatchObject({
    width: 1067,
    height: 1600,
  });
  expect(await refusalOf(ana, photo.subarray(0, photo.length / 2))).toBe('415 not_a_jpeg');
});

test('a small photo is not enlarged, whatever its colour space', async () => {
  const ana = await server.member();
  for (const space of ['srgb', 'cmyk', 'b-w']) {
    const key = await ana.upload(
      await sharp(await makePhoto())
        .toColourspace(space)
        .jpeg()
        .toBuffer(),
    );
    expect(await sharp(await download(ana, key)).metadata()).toMatchObject({
      width: 320,
      height: 240,
    });
  }
});

test('what is not a whole JPEG within the limits is refused, and leaves no file', async () => {
  const ana = await server.member();
  const photo = await makePhoto();
  const padded = (bytes: number) => Buffer.concat([photo], bytes);
  const huge = await sharp({
    create: { width: 4001, height: 4000, channels: 3, background: 'red' },
  })
    .jpeg()
    .toBuffer();
  for (const file of [
    await sharp(photo).png().toBuffer(),
    photo.subarray(0, photo.length / 2),
    photo.subarray(0, 40),
    Buffer.from('text'),
  ]) {
    expect(await refusalOf(ana, file)).toBe('415 not_a_jpeg');
  }
  expect([await refusalOf(ana, huge), await refusalOf(ana, padded(5_242_881))]).toEqual([
    '413 too_large',
    '413 too_large',
  ]);
  expect(await refusalOf(ana, photo, 'image')).toBe('400 malformed');
  expect(await storedFiles()).toEqual([]);
  await expect(ana.upload(padded(5_242_880))).resolves.toHaveLength(32);
});

test('the 50 newest unattached uploads are kept, for 24 hours', async () => {
  const ana = await server.member();
  const photo = await makePhoto();
  const keys = [];
  for (let count = 0; count < 51; count += 1) {
    keys.push(await ana.upload(photo));
  }
  const attach = (avatarKey?: string) => ana.outcome('PATCH /account', { avatarKey });
  expect([await attach(keys[0]), await attach(keys[1])]).toEqual(['422 bad_media_key', '200']);
  server.travelTo(server.now() + 24 * 60 * 60_000);
  expect(await attach(keys[2])).toBe('422 bad_media_key');
  await runUpkeep(server.context);
  expect(await storedFiles()).toHaveLength(2);
});

test('on a nearly full disk uploads get 503, and the rest works', async () => {
  const ana = await server.member();
  const challenge = await createChallenge(ana, { visibility: 'private', startDate: '2027-01-10' });
  const statfs = jest
    .spyOn(fs, 'statfs')
    .mockResolvedValue({ bsize: 4096, blocks: 1e7, bavail: 1e4 } as never);
  expect(await refusalOf(ana, await makePhoto())).toBe('503 unavailable');
  expect((await log(ana, challenge, 'Weigh-in')).status).toBe('approved');
  statfs.mockRestore();
});
