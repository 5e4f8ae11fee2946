import { z } from 'zod';
import { disk } from './disk.ts';
import { storedFormat } from './storedFormat.ts';

const format = storedFormat(
  [cups => ({ cups }), ({ cups }) => ({ ml: cups * 250 })],
  z.object({ ml: z.number() }),
);
const stored = (version: unknown, value: unknown) => JSON.stringify({ version, value });

test('a value of any earlier version takes the steps that it lacks, in order', () => {
  const texts = [stored(1, 2), stored(2, { cups: 2 }), stored(3, { ml: 500 })];
  expect(texts.map(format.decode)).toEqual(Array(3).fill({ ml: 500 }));
  expect(format.encode({ ml: 500 })).toBe(texts[2]);
});

test.each([
  stored(4, { ml: 500 }),
  stored(0, { cups: 2 }),
  stored(2, null),
  stored(3, {}),
  '{"vers',
])('a newer or damaged value is unread, and stays on disk: %s', async text => {
  await disk.setItem('water', text);
  expect([await format.read('water'), await disk.getItem('water')]).toEqual([undefined, text]);
});
