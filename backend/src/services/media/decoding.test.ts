import { setMaxListeners } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { eventually } from '../../testing/chat.ts';
import { makePhoto } from '../../testing/photos.ts';
import { cleanPhoto } from './decoding.ts';
import { shrinkInOwnProcess } from './heavyDecoding.ts';

jest.mock('./heavyDecoding.ts');

const folder = mkdtempSync(path.join(tmpdir(), 'wlc-test-'));
const [light, heavy] = [path.join(folder, 'light'), path.join(folder, 'heavy')];
const ANA = { address: 'home', account: 'ana' };

beforeAll(async () => {
  writeFileSync(light, await makePhoto(1, 32, 24));
  await sharp(await makePhoto(1, 1700, 1600))
    .jpeg({ progressive: true })
    .toFile(heavy);
});
afterAll(() => rmSync(folder, { recursive: true }));

test('64 heavy photos may wait, holding up no ordinary one, and are dropped with their client', async () => {
  let finish = (_png: Buffer) => {};
  jest.mocked(shrinkInOwnProcess).mockReturnValue(new Promise(resolve => (finish = resolve)));
  const client = new AbortController();
  setMaxListeners(0, client.signal);
  const refusals: string[] = [];
  const row = Array.from({ length: 66 }, () =>
    cleanPhoto(heavy, { ...ANA, left: client.signal }).catch(error => refusals.push(error.message)),
  );
  await eventually(() => expect(refusals).toEqual([expect.stringContaining('is busy')]));
  await expect(cleanPhoto(light, ANA)).resolves.toHaveProperty('fingerprint');
  client.abort();
  finish(await makePhoto());
  await Promise.all(row);
  expect([refusals.length, jest.mocked(shrinkInOwnProcess).mock.calls.length]).toEqual([65, 1]);
});

test('200 ordinary photos may wait, and the next is refused', async () => {
  const outcomes = await Promise.allSettled(Array.from({ length: 203 }, () => cleanPhoto(light)));
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 503 } },
  ]);
});
