import { existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { createChallenge, times, tryLog } from '../testing/challenges.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();
const MB = 1024 * 1024;

const pretend = (freeBytes: number, sizeBytes: number) =>
  jest
    .spyOn(fs, 'statfs')
    .mockResolvedValue({ bsize: 1, bavail: freeBytes, blocks: sizeBytes } as never);

afterEach(() => jest.restoreAllMocks());

test.each([
  [10_000 * MB, 200 * MB],
  [500 * MB, 50 * MB],
])(
  'a disk of %i bytes keeps %i for check-ins, and still answers a replay',
  async (size, reserve) => {
    const ana = await server.moderator();
    const challenge = await createChallenge(ana, {
      visibility: 'private',
      startDate: '2027-01-10',
    });
    const group = { id: crypto.randomUUID(), name: 'Running' };
    pretend(reserve, size);
    expect(await ana.outcome('POST /groups', group)).toBe('201');
    pretend(reserve - 1, size);
    expect([
      await ana.outcome('POST /groups', { name: 'Walking' }),
      await ana.outcome('POST /groups', group),
      await tryLog(ana, challenge, 'Weigh-in'),
    ]).toEqual(['503 unavailable', '200', '201']);
  },
);

test('the ballast is laid above the reserve, and given up once for all writes that met a full disk', async () => {
  const { disk, folder, log } = server.context;
  jest.spyOn(log, 'error').mockReturnThis();
  pretend(3 * MB, 20 * MB);
  await disk.keepBallast().stop();
  expect(existsSync(folder.ballast)).toBe(false);
  pretend(4 * MB, 20 * MB);
  await disk.keepBallast().stop();
  expect(statSync(folder.ballast).size).toBe(MB);

  const failWith = (code: string) => Promise.reject(Object.assign(new Error(code), { code }));
  await expect(disk.makingRoom(() => failWith('SQLITE_BUSY'))).rejects.toThrow('SQLITE_BUSY');
  const write = async () => (existsSync(folder.ballast) ? failWith('SQLITE_FULL') : 'stored');
  expect(await times(2, () => disk.makingRoom(write))).toEqual(['stored', 'stored']);
  await expect(disk.makingRoom(() => failWith('ENOSPC'))).rejects.toThrow('ENOSPC');
});
