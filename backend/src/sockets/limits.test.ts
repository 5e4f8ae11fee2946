import { once } from 'node:events';
import type { Socket } from 'node:net';
import type WebSocket from 'ws';
import { joinNew, publishJanuary, tallyOf, times } from '../testing/challenges.ts';
import { eventually, openChat } from '../testing/chat.ts';
import { PASSWORD, serverPerTest } from '../testing/testServer.ts';

const server = serverPerTest();

const PING = '{"type":"ping"}';

async function room() {
  const { creator, challenge } = await publishJanuary(server, { visibility: 'private' });
  const ana = await joinNew(server, challenge, 'Ana');
  const open = (person = ana) => openChat(server.url, person, challenge.id);
  return { creator, ana, open };
}

function repeat(count: number, act: () => void) {
  Array.from({ length: count }).forEach(act);
}

/** Sends one frame, whose answer shows that all before it have been counted. */
async function isAnswered({ socket, closed }: Awaited<ReturnType<typeof openChat>>) {
  const answered = new Promise(resolve =>
    socket.on('message', data => String(data) === '{"type":"pong"}' && resolve(true)),
  );
  socket.send(PING);
  return Promise.race([answered, closed]);
}

test('600 frames of any kind a minute are taken, and the next closes the socket', async () => {
  const { creator, open } = await room();
  const [anas, creators] = [await open(), await open(creator)];
  const { socket } = anas;
  const kinds = [
    () => socket.ping(),
    () => socket.pong(),
    () => socket.send('not JSON'),
    () => socket.send(Buffer.alloc(0)),
    () => socket.send('{"type":"unknown"}'),
    () => socket.send('{"type":"message.send","text":""}'),
  ];
  Array.from({ length: 599 }, (_, index) => kinds[index % kinds.length]!());
  expect(await isAnswered(anas)).toBe(true);
  socket.send('{"type":"message.send","text":"One too many"}');
  expect(await anas.closed).toBe(4429);
  await creators.say('Still here');
  expect(creators.texts()).toEqual(['Still here']);
});

test('twenty sockets, another sign-in and reconnecting share one count', async () => {
  const { ana, open } = await room();
  const otherPhone = await server.visitor().signIn(ana.email, PASSWORD);
  const chats = await times(20, index => open(index % 2 === 0 ? ana : otherPhone));
  for (const chat of chats) {
    repeat(29, () => chat.socket.ping());
    expect(await isAnswered(chat)).toBe(true);
    chat.socket.close();
  }
  expect(await isAnswered(await open())).toBe(4429);
  await expect(open(otherPhone)).rejects.toThrow('429');
  expect(await ana.outcome('GET /home')).toBe('200');
});

test('a flooder who ignores the close frame is no longer read, and is cut off', async () => {
  const { open } = await room();
  const { socket } = await open();
  const connection = (socket as WebSocket & { _socket: Socket })._socket;
  connection.removeAllListeners('data');
  const emptyPings = Buffer.alloc(6 * 10_000, Buffer.from([0x89, 0x80, 0, 0, 0, 0]));
  let taken = 0;
  const keepWriting = (error?: Error | null) => {
    taken += emptyPings.length;
    return error || connection.write(emptyPings, keepWriting);
  };
  keepWriting();
  await new Promise(resolve => connection.on('close', resolve));
  // No more than the system's buffers hold.
  expect(taken).toBeLessThan(32 * 1024 * 1024);
});

test('2 MB a minute are taken, and more closes the socket', async () => {
  const { open } = await room();
  const anas = await open();
  const padded = PING.padEnd(16_000);
  // A read that is cut short counts as 256 bytes, so the last few kilobytes are left free.
  repeat(129, () => anas.socket.send(padded));
  await eventually(() => expect(anas.frames).toHaveLength(129));
  repeat(3, () => anas.socket.send(padded));
  expect(await anas.closed).toBe(4429);
  await expect(open()).rejects.toThrow('429');
});

test('a frame may come in 32 fragments, and no more', async () => {
  const { open } = await room();
  const anas = await open();
  repeat(31, () => anas.socket.send('', { fin: false }));
  expect(await isAnswered(anas)).toBe(true);
  repeat(33, () => anas.socket.send('', { fin: false }));
  expect(await anas.closed).toBe(1008);
});

test('a 21st socket displaces the one that has been silent longest', async () => {
  const { creator, open } = await room();
  const [creators, live, dead] = [await open(creator), await open(), await open()];
  dead.socket.pause();
  const others = await times(18, () => open());
  expect(await isAnswered(live)).toBe(true);
  await creators.say('To twenty');

  const newest = await open();
  await creators.say('To twenty again');
  dead.socket.resume();
  expect([await dead.closed, dead.texts()]).toEqual([4409, ['To twenty']]);
  await eventually(() =>
    expect(tallyOf([live, ...others, newest].map(chat => chat.texts().at(-1)!))).toEqual({
      'To twenty again': 20,
    }),
  );
});

test('a closed socket frees its place, and 120 may be opened in a minute', async () => {
  const { creator, open } = await room();
  const first = await open();
  for (let opened = 1; opened < 120; opened += 1) {
    const { socket } = await open();
    socket.close();
    await once(socket, 'close');
  }
  await expect(open()).rejects.toThrow('429');
  expect([await isAnswered(first), await isAnswered(await open(creator))]).toEqual([true, true]);
});

test('the 3,000th message of a day is stored, the next is refused, and a repeat is free', async () => {
  const { ana, open } = await room();
  const anas = await open();
  await server.context.limits.spend({ kind: 'messages', who: ana.id, amount: 2999 });
  const last = await anas.say('The last');
  expect((await anas.say('One too many')).code).toBe('rate_limited');
  expect(await anas.say('The last', { id: last.id })).toMatchObject({ text: 'The last' });
});
