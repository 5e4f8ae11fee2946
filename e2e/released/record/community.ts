import { DEFAULT_HYDRATION_SETTINGS } from '@wlc/domain';
import { openChat } from '../../../backend/src/testing/chat.ts';
import type { Client } from '../../../backend/src/testing/client.ts';
import { PASSWORD, type TestServer } from '../../../backend/src/testing/testServer.ts';
import { createAccounts, type Accounts } from './accounts.ts';
import { playChallenges } from './challenges.ts';
import { fillGroups } from './groups.ts';
import { uploadTiny } from './photos.ts';
import { wlc } from './wlc.ts';

const RECORDED_AT = '2027-01-10T12:00:00.000Z';

/** What the tests need to know of the recorded people and records. */
export type Community = Awaited<ReturnType<typeof buildCommunity>>;

async function fillChat(server: TestServer, { ana, bo, cy, fay }: Accounts, challengeId: string) {
  async function say(sender: Client, text: string, imageKey?: string) {
    const chat = await openChat(server.url, sender, challengeId);
    return chat.say(text, { imageKey }).finally(() => chat.socket.close());
  }
  await say(bo, 'Who is cooking tonight?');
  await say(ana, '', await uploadTiny(ana));
  await say(fay, 'Not me');
  await bo.ok(`DELETE /messages/${(await say(bo, 'Wrong chat')).id}`);
  await ana.ok('POST /reports', { targetType: 'message', targetId: (await say(cy, '加油 💪')).id });
}

async function drinkWater(member: Client) {
  await member.ok('PUT /hydration/settings', {
    ...DEFAULT_HYDRATION_SETTINGS,
    cupMl: 300,
    enabled: true,
    savedAt: '2027-01-09T08:00:00Z',
  });
  for (const dayDate of ['2027-01-09', '2027-01-10']) {
    await member.ok('POST /hydration/logs', {
      amountMl: 300,
      dayDate,
      loggedAt: `${dayDate}T09:00:00Z`,
    });
  }
}

/** Fills every table. Gus's account is deleted and erased, and Fay's awaits erasure. */
export async function buildCommunity(server: TestServer) {
  server.travelTo('2026-12-20T12:00:00Z');
  const accounts = await createAccounts(server);
  const { fay, gus, ...staying } = accounts;
  const played = await playChallenges(server, accounts);
  const posted = await fillGroups(accounts);
  await fillChat(server, accounts, played.challenges.january);

  await gus.ok('DELETE /account', { password: PASSWORD });
  // The first restart begins the erasure, and the second waits for it.
  for (let restarts = 0; restarts < 2; restarts += 1) {
    await server.halt();
    await server.resume();
  }

  server.travelTo(RECORDED_AT);
  await drinkWater(accounts.ana);
  const { email } = accounts.di;
  const reset = { email, code: (await wlc(server, 'reset-code', email)).trim() };
  await fay.ok('DELETE /account', { password: PASSWORD });

  const people = {} as Record<keyof typeof staying, Partial<Client>>;
  for (const [name, person] of Object.entries(staying)) {
    const { id, email, timeZone, refreshToken } = person;
    people[name] = { id, email, timeZone, refreshToken, accessToken: await person.freshToken() };
  }
  return {
    recordedAt: RECORDED_AT,
    password: PASSWORD,
    people,
    deletedPeople: [fay, gus].map(({ id, email }) => ({ id, email })),
    reset,
    ...played,
    ...posted,
  };
}
