import { readFileSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { runUpkeep } from '../jobs/upkeep.ts';
import { createChallenge, times, tryLog } from '../testing/challenges.ts';
import { eventually } from '../testing/chat.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();
const onSqlite = process.env.DATABASE_URL ? test.skip : test;

const health = () => server.visitor().outcome('GET /health');

afterEach(() => jest.restoreAllMocks());

// The other connection is in this process, so a server that blocked on it would never see it end.
onSqlite('while the write lock is held, reads and refresh go on, and writes wait', async () => {
  const ana = await server.member();
  const challenge = await createChallenge(ana, { visibility: 'private', startDate: '2027-01-10' });
  const other = new Sqlite(server.context.folder.database).exec('BEGIN IMMEDIATE');
  server.travelTo(server.now() + 20 * 60_000);
  await ana.freshToken();
  let checkIn: string | undefined;
  void tryLog(ana, challenge, 'Weigh-in').then(outcome => (checkIn = outcome));
  expect([await ana.outcome('GET /home'), await health(), checkIn]).toEqual([
    '200',
    '503 unavailable',
    undefined,
  ]);
  other.close();
  await eventually(async () => expect([checkIn, await health()]).toEqual(['201', '200']));
});

onSqlite(
  'a write that has waited 5 seconds for the lock gets 503, and stores nothing',
  async () => {
    const ana = await server.member('Ana');
    jest.spyOn(server.context.log, 'error').mockReturnThis();
    const other = new Sqlite(server.context.folder.database).exec('BEGIN IMMEDIATE');
    const write = jest.spyOn(server.context.db, 'write');
    const edit = ana.outcome('PATCH /account', { displayName: 'Late' });
    await eventually(() => expect(write).toHaveBeenCalled());
    const now = performance.now.bind(performance);
    jest.spyOn(performance, 'now').mockImplementation(() => now() + 5000);
    expect(await edit).toBe('503 unavailable');
    other.close();
    expect((await ana.ok('GET /account')).displayName).toBe('Ana');
  },
);

onSqlite(
  "upkeep does not wait for a backup's snapshot, and empties the journal after it",
  async () => {
    const { database } = server.context.folder;
    const ana = await server.member();
    await ana.ok('PATCH /account', { goal: 'zebrafish' });
    const backup = new Sqlite(database).exec('BEGIN; SELECT * FROM users');
    await ana.ok('PATCH /account', { goal: 'Run' });
    await runUpkeep(server.context);
    expect(statSync(`${database}-wal`).size).toBeGreaterThan(0);
    backup.close();
    await eventually(() => expect(statSync(`${database}-wal`).size).toBe(0));
    expect(readFileSync(database).includes('zebrafish')).toBe(false);
  },
);

test('however often it is asked, /health writes once a second', async () => {
  await runUpkeep(server.context);
  const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  const write = jest.spyOn(server.context.db, 'write');
  await times(20, health);
  await health();
  expect(write).toHaveBeenCalledTimes(1);
  clock.mockReturnValue(performance.now() + 1000);
  expect([await health(), write.mock.calls.length]).toEqual(['200', 2]);
});
