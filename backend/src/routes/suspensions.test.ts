import { randomUUID } from 'node:crypto';
import { CHAT_CLOSE_CODES } from '@wlc/domain';
import { sql } from '../database/sql.ts';
import { runUpkeep } from '../jobs/upkeep.ts';
import { REPORTS } from '../models/Report.ts';
import { issueResetCode } from '../services/accounts/passwordChanges.ts';
import { refreshReportedItem } from '../services/reports/counting.ts';
import { REPORTS_PER_STEP } from '../services/reports/pausing.ts';
import { allPages, joinNew, publishJanuary, tallyOf, times } from '../testing/challenges.ts';
import { openChat } from '../testing/chat.ts';
import type { Client } from '../testing/client.ts';
import { openGroup, report, stoppingAfter, storeRows, storeUsers } from '../testing/community.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest({ env: { SUPPORT_CONTACT: 'help@example.com' } });

function suspend(moderator: Client, { id }: { id: string }, reason = 'Bullying') {
  return moderator.outcome(`PUT /users/${id}/suspension`, { reason });
}

function lift(moderator: Client, { id }: { id: string }) {
  return moderator.outcome(`DELETE /users/${id}/suspension`);
}

function signIn({ email }: Client, password = PASSWORD) {
  return server.visitor().outcome('POST /auth/login', { email, password });
}

test('a suspension ends sign-ins and sockets, and sign-in says why until it is lifted', async () => {
  const { creator: moderator, challenge } = await publishJanuary(server);
  const bully = await joinNew(server, challenge);
  const chat = await openChat(server.url, bully, challenge.id);
  expect([await suspend(moderator, bully, 'Spam'), await suspend(moderator, bully)]).toEqual([
    '204',
    '204',
  ]);
  expect([
    await chat.closed,
    await bully.outcome('GET /account'),
    await bully.outcome('POST /auth/refresh', { refreshToken: bully.refreshToken }),
    await signIn(bully, 'not the password'),
  ]).toEqual([
    CHAT_CLOSE_CODES.signedOut,
    '401 unauthorized',
    '401 unauthorized',
    '401 invalid_credentials',
  ]);
  const refused = await server
    .visitor()
    .send('POST /auth/login', { email: bully.email, password: PASSWORD });
  expect([refused.status, refused.body]).toEqual([
    403,
    {
      code: 'suspended',
      message: 'This account is suspended.\nReason: Bullying\nTo appeal, contact help@example.com',
      fields: { userId: bully.id },
    },
  ]);
  expect([await lift(moderator, bully), await lift(moderator, bully), await signIn(bully)]).toEqual(
    ['204', '204', '200'],
  );
});

test('neither a password reset nor a sign-in under way gets round it', async () => {
  const [moderator, bully] = [await server.moderator(), await server.member()];
  await Promise.all([
    times(6, () => signIn(bully)),
    signIn(bully).then(() => suspend(moderator, bully)),
  ]);
  const password = 'another long phrase';
  const code = await issueResetCode(server.context, bully.email);
  await server.visitor().ok('POST /auth/reset', { email: bully.email, code, password });
  expect(await signIn(bully, password)).toBe('403 suspended');
  expect(await server.context.db.exists(sql`FROM sign_ins WHERE userId = ${bully.id}`)).toBe(false);
});

test('moderators alone suspend and see suspensions, and never of a moderator', async () => {
  const [moderator, colleague] = [await server.moderator(), await server.moderator()];
  const [ana, first, second] = [
    await server.member(),
    await server.member('First'),
    await server.member('Second'),
  ];
  expect([
    await suspend(moderator, moderator),
    await suspend(moderator, colleague),
    await suspend(ana, first),
    await suspend(moderator, { id: randomUUID() }),
    await suspend(moderator, first, ' '),
    await suspend(moderator, first, 'x'.repeat(281)),
    await suspend(moderator, first, 'x'.repeat(280)),
    await suspend(moderator, second),
    await lift(ana, second),
  ]).toEqual([
    '403 forbidden',
    '403 forbidden',
    '403 forbidden',
    '404 not_found',
    '422 invalid',
    '422 invalid',
    '204',
    '204',
    '403 forbidden',
  ]);
  const suspension = { reason: 'Bullying', suspendedAt: '2027-01-10T12:00:00.000Z' };
  expect(await allPages(moderator, '/suspensions?limit=1')).toMatchObject([
    { id: second.id, displayName: 'Second', ...suspension },
    { id: first.id },
  ]);
  const seenBy = async (reader: Client) => (await reader.ok(`GET /users/${second.id}`)).suspension;
  expect([await seenBy(moderator), await seenBy(ana)]).toEqual([suspension, null]);
});

test('what a suspended person hid comes back, and is hidden again unless a moderator kept it', async () => {
  const { moderator, members, write, titlesFor, openReports } = await openGroup(server, 4);
  const [bully, second, third, reader] = members as [Client, Client, Client, Client];
  const [hidden, kept, alone] = [await write('Hidden'), await write('Kept'), await write('Alone')];
  for (const reporter of [bully, second, third]) {
    await report(reporter, 'post', hidden);
    await report(reporter, 'post', kept);
  }
  await report(bully, 'post', alone);
  expect(await titlesFor(reader)).toEqual(['Alone']);

  await suspend(moderator, bully);
  const rows = await openReports();
  expect([await titlesFor(reader), rows]).toMatchObject([
    ['Alone', 'Kept', 'Hidden'],
    [
      { targetId: hidden.id, reporterId: second.id, count: 2 },
      { targetId: kept.id, count: 2 },
    ],
  ]);
  await moderator.ok(`POST /reports/${rows[1].id}/resolve`, { action: 'keep' });
  await lift(moderator, bully);
  expect([await titlesFor(reader), await openReports()]).toMatchObject([
    ['Alone', 'Kept'],
    [
      { targetId: hidden.id, reporterId: bully.id, count: 3 },
      { targetId: alone.id, count: 1 },
    ],
  ]);
});

describe('with more reports than one step takes', () => {
  const MANY = 2 * REPORTS_PER_STEP + 1;

  async function busyReporter() {
    const [moderator, bully] = [await server.moderator(), await server.member()];
    const victims = await storeUsers(server, MANY);
    const reports = await storeRows(server, REPORTS, MANY, index => ({
      id: randomUUID(),
      targetType: 'user' as const,
      targetId: victims[index]!.id,
      reporterId: bully.id,
      reason: '',
      state: 'open' as const,
      createdAt: 0,
    }));
    const { db } = server.context;
    await db.write(async tx => {
      for (const row of reports) {
        await refreshReportedItem(tx, row);
      }
    });
    const states = async () => tallyOf(await db.pluck(REPORTS, 'state', sql`FROM reports`));
    return { moderator, bully, states };
  }

  test('upkeep finishes a suspension, and a lifting, that were cut short', async () => {
    const { moderator, bully, states } = await busyReporter();
    await stoppingAfter(server, 2, async () => expect(await suspend(moderator, bully)).toBe('204'));
    expect([await states(), await allPages(moderator, '/reports?limit=10')]).toEqual([
      { paused: REPORTS_PER_STEP, open: MANY - REPORTS_PER_STEP },
      [],
    ]);
    await runUpkeep(server.context);
    expect(await states()).toEqual({ paused: MANY });
    await stoppingAfter(server, 2, () => lift(moderator, bully));
    await runUpkeep(server.context);
    expect(await allPages(moderator, '/reports?limit=10')).toHaveLength(MANY);
  });

  test('suspensions and liftings that overlap leave the reports as the last one has it', async () => {
    const { moderator, bully, states } = await busyReporter();
    await times(6, index => (index % 2 ? lift : suspend)(moderator, bully));
    const isSuspended = (await signIn(bully)) === '403 suspended';
    expect(await states()).toEqual({ [isSuspended ? 'paused' : 'open']: MANY });
  });
});

describe('deleting an account without signing in', () => {
  const remove = ({ email }: Client, password = PASSWORD) =>
    server.visitor().outcome('POST /auth/delete-account', { email, password });

  test('works for a suspended person alone', async () => {
    const [moderator, bully] = [await server.moderator(), await server.member()];
    await report(bully, 'user', moderator);
    expect(await remove(bully)).toBe('403 forbidden');
    await suspend(moderator, bully);
    expect([await remove(bully), await remove(bully)]).toEqual(['204', '401 invalid_credentials']);
    expect([
      await moderator.ok(`GET /users/${bully.id}/deletion`),
      (await moderator.ok('GET /suspensions')).items,
      await server.context.db.exists(sql`FROM reports`),
    ]).toEqual([{ deleted: true }, [], false]);
  });

  test('shares the limit of ten wrong passwords with sign-in', async () => {
    const [moderator, bully] = [await server.moderator(), await server.member()];
    await suspend(moderator, bully);
    const wrong = await times(10, index => (index % 2 ? remove : signIn)(bully, 'a wrong guess'));
    expect([tallyOf(wrong), await remove(bully)]).toEqual([
      { '401 invalid_credentials': 10 },
      '429 rate_limited',
    ]);
  });
});
