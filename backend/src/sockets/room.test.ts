import { setImmediate } from 'node:timers/promises';
import { Room, type ChatClient } from './room.ts';

test('many frames reach a large room in order, with turns for other work between', async () => {
  const room = new Room();
  let sends = 0;
  const heard = Array.from({ length: 1000 }, (_, index) => {
    const ids: string[] = [];
    const send = (frame: Buffer) => (sends += 1) && ids.push(JSON.parse(String(frame)).id);
    room.clients.add({
      socket: { send },
      caller: { id: `user ${index}` },
    } as unknown as ChatClient);
    return ids;
  });
  room.broadcast({ type: 'message.deleted', id: 'a' });
  room.broadcast({ type: 'message.deleted', id: 'b' }, ['user 0']);
  room.broadcast({ type: 'message.deleted', id: 'c' });

  let isDelivered = false;
  void room.delivered().then(() => (isDelivered = true));
  const steps = [];
  while (!isDelivered) {
    const before = sends;
    await setImmediate();
    steps.push(sends - before);
  }
  expect(Math.max(...steps)).toBeLessThanOrEqual(400);
  expect([...new Set(heard.map(ids => ids.join('')))]).toEqual(['ac', 'abc']);
});
