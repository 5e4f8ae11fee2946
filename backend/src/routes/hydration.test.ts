import { randomUUID } from 'node:crypto';
import { tallyOf, times } from '../testing/challenges.ts';
import { serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

test('the last save wins, not the last to arrive', async () => {
  const ana = await server.member();
  const defaults = await ana.ok('GET /hydration/settings');
  expect(defaults).toMatchObject({
    goalMl: 2000,
    cupMl: 250,
    startTime: '08:00',
    endTime: '22:00',
    intervalMin: 120,
    enabled: false,
  });
  const save = async (goalMl: number, savedAt?: string) =>
    (await ana.ok('PUT /hydration/settings', { ...defaults, goalMl, savedAt })).goalMl;
  expect([
    await save(3000, '2027-01-10T11:00:00Z'),
    await save(1500, '2027-01-10T10:00:00Z'),
    await save(2500, '2030-01-01T00:00:00Z'),
    await save(1000),
  ]).toEqual([3000, 3000, 2500, 1000]);
  const { body } = await ana.send('PUT /hydration/settings', {
    ...defaults,
    endTime: '08:00',
    cupMl: 49,
  });
  expect(Object.keys(body.fields)).toEqual(['cupMl', 'endTime']);
});

test('a cup keeps the date of its tap, is stored once, and is its owner’s alone', async () => {
  const [ana, bo] = [await server.member(), await server.member()];
  for (const dayDate of ['2027-01-08', '2027-01-09', '2027-01-10']) {
    const cup = { id: randomUUID(), amountMl: 250, loggedAt: '2027-01-09T23:30:00-08:00', dayDate };
    expect(tallyOf(await times(3, () => ana.outcome('POST /hydration/logs', cup)))).toEqual({
      201: 1,
      200: 2,
    });
  }
  expect((await ana.ok('GET /hydration/logs?from=2027-01-08&to=2027-01-09')).items).toMatchObject([
    { dayDate: '2027-01-08' },
    { dayDate: '2027-01-09' },
  ]);
  expect((await ana.ok('GET /home')).hydration.logs).toHaveLength(1);
  expect((await bo.ok('GET /hydration/logs')).items).toEqual([]);
});

test('a cup that is taken back leaves every list, and a replay does not bring it back', async () => {
  const ana = await server.member();
  const cup = {
    id: crypto.randomUUID(),
    amountMl: 250,
    loggedAt: '2027-01-10T10:00:00Z',
    dayDate: '2027-01-10',
  };
  await ana.ok('POST /hydration/logs', cup);
  const takeBack = () => ana.outcome(`DELETE /hydration/logs/${cup.id}`);
  expect([await takeBack(), await takeBack()]).toEqual(['204', '204']);
  expect(await ana.ok('POST /hydration/logs', cup)).toEqual({ id: cup.id, deleted: true });
  expect([
    (await ana.ok('GET /hydration/logs')).items,
    (await ana.ok('GET /home')).hydration.logs,
  ]).toEqual([[], []]);
});
