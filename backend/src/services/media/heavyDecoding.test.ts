import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { makePhoto } from '../../testing/photos.ts';
import { shrinkInOwnProcess } from './heavyDecoding.ts';

const FORMATS = { reading: {}, writing: {} };
const folder = mkdtempSync(path.join(tmpdir(), 'wlc-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('a decoding is stopped when its client leaves', async () => {
  const abandoned = path.join(folder, 'abandoned');
  execFileSync('mkfifo', [abandoned]);
  const client = new AbortController();
  const decoding = shrinkInOwnProcess(abandoned, FORMATS, { left: client.signal });
  client.abort(null);
  await expect(decoding).rejects.toMatchObject({ code: 'unavailable' });
});

test('a decoding that never ends is stopped at the limit, and does not harm another', async () => {
  // Reading a pipe that nobody writes to waits for ever.
  const [endless, photo] = [path.join(folder, 'endless'), path.join(folder, 'photo')];
  execFileSync('mkfifo', [endless]);
  writeFileSync(photo, await makePhoto(1, 2000, 1000));

  const [stopped, next] = [
    shrinkInOwnProcess(endless, FORMATS, { timeLimitMs: 500 }),
    shrinkInOwnProcess(photo, FORMATS),
  ];
  await expect(stopped).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('takes too long'),
  });
  expect(await sharp(await next).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 800,
  });
});
