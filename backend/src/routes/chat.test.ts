import { setImmediate } from 'node:timers/promises';
import { allPages, joinNew, publishJanuary, tallyOf, times } from '../testing/challenges.ts';
import { eventually, openChat } from '../testing/chat.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

async function twoInAChat() {
  const { creator, challenge, path } = await publishJanuary(server, { visibility: 'private' });
  const ana = await joinNew(server, challenge, 'Ana');
  const [creators, anas] = [
    await openChat(server.url, creator, challenge.id),
    await openChat(server.url, ana, challenge.id),
  ];
  return { creator, ana, challenge, path, creators, anas };
}

test('a message reaches everyone once, however often it is sent', async () => {
  const { ana, path, creators, anas } = await twoInAChat();
  const first = await anas.say(' Hello <b> ');
  expect(await anas.say('Changed', { id: first.id })).toEqual(first);
  expect(await anas.say('', { id: first.id })).toEqual(first);
  expect((await creators.say('Mine now', { id: first.id })).code).toBe('id_taken');
  await creators.say('Hi');
  expect(creators.texts()).toEqual(['Hello <b>', 'Hi']);
  expect((await ana.ok(`GET ${path}/messages`)).items).toMatchObject([
    { text: 'Hi' },
    { text: 'Hello <b>', sender: { displayName: 'Ana' } },
  ]);
});

test('a message needs text or an image, within the limits', async () => {
  const { ana, anas } = await twoInAChat();
  expect((await anas.say(' ')).code).toBe('invalid');
  expect((await anas.say('x'.repeat(1001))).code).toBe('invalid');
  expect((await anas.say('', { imageKey: 'nonsense' })).code).toBe('bad_media_key');
  expect(await anas.say('', { imageKey: await ana.upload() })).toMatchObject({ text: '' });
  anas.socket.send('not JSON');
  anas.socket.send('{"type":"ping"}');
  await eventually(() =>
    expect(anas.frames.slice(-2)).toMatchObject([{ code: 'malformed' }, { type: 'pong' }]),
  );
  const codes = await times(60, async index => (await anas.say(`Message ${index}`)).code ?? 'sent');
  expect(tallyOf(codes)).toEqual({ sent: 56, rate_limited: 4 });
  anas.socket.send('x'.repeat(16 * 1024 + 1));
  expect(await anas.closed).toBe(1009);
});

test('since gives all that was written or deleted in a gap longer than a page', async () => {
  const { creator, ana, path, anas } = await twoInAChat();
  await anas.say('Kept');
  const older = await anas.say('Regretted', { imageKey: await ana.upload() });
  server.travelTo('2027-01-01T12:05:00Z');
  await times(35, index => anas.say(`Message ${index}`));
  await ana.ok(`DELETE /messages/${older.id}`);
  const gap = await allPages(creator, `${path}/messages?since=2027-01-01T12:01:00Z`);
  expect(gap.map(({ text }) => text).reverse()).toEqual([
    'Message deleted',
    ...Array.from({ length: 35 }, (_, index) => `Message ${index}`),
  ]);
  expect(gap.at(-1)).toMatchObject({ id: older.id, deleted: true, imageKey: null });
  await eventually(() =>
    expect(anas.frames.at(-1)).toEqual({ type: 'message.deleted', id: older.id }),
  );
});

test('a removed participant’s open socket receives nothing more', async () => {
  const { creator, ana, path, creators, anas } = await twoInAChat();
  await creator.ok(`DELETE ${path}/participants/${ana.id}`);
  await creators.say('Behind your back');
  expect([await anas.closed, anas.frames]).toEqual([4403, []]);
});

test('a socket outlives its token, closes on sign-out or leaving, and is read-only after the end', async () => {
  const { creator, ana, challenge, path, creators, anas } = await twoInAChat();
  server.travelTo('2027-01-31T23:00:00Z');
  expect((await anas.say('Still here')).text).toBe('Still here');
  await ana.ok(`POST ${path}/leave`);
  expect(await anas.closed).toBe(4403);
  server.travelTo('2027-02-01T00:00:00Z');
  expect((await creators.say('Too late')).code).toBe('challenge_ended');
  const otherPhone = await server.visitor().signIn(creator.email, PASSWORD);
  const otherChat = await openChat(server.url, otherPhone, challenge.id);
  await creator.ok('POST /auth/logout');
  expect(await creators.closed).toBe(4401);
  expect((await otherChat.say('Open, but too late')).code).toBe('challenge_ended');
});

test('a reader who never reads is dropped, not buffered for', async () => {
  const { challenge, anas } = await twoInAChat();
  const message = await anas.say('x'.repeat(1000));
  anas.socket.pause();
  const flood = 30_000;
  for (let count = 0; count < flood; count += 1) {
    server.context.events.publish({
      type: 'chat',
      challengeId: challenge.id,
      frame: { type: 'message.new', message } as never,
    });
    await (count % 50 === 0 && setImmediate());
  }
  anas.socket.resume();
  expect(await anas.closed).toBe(1006);
  expect(anas.frames.length).toBeLessThan(flood / 2);
});
