import type { ReviewItem } from '@wlc/domain';
import fc from 'fast-check';
import { isBatch, withLateBatches } from './lateBatches.ts';

const queues = fc
  .array(
    fc.record({
      userId: fc.constantFrom('ana', 'bo'),
      challengeId: fc.constantFrom('january', 'soup'),
      activity: fc.record({ proofRequired: fc.boolean() }),
      sentLate: fc.boolean(),
      resubmitOf: fc.constantFrom(null, null, 'earlier'),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map(items => items.map((item, index) => ({ ...item, id: String(index) }) as ReviewItem));

test("each entry shows once, and one member's late entries in a challenge on one tile", () => {
  fc.assert(
    fc.property(queues, fc.boolean(), (queue, whole) => {
      const tiles = withLateBatches(queue, { whole });
      const contents = tiles.map(tile => (isBatch(tile) ? tile.entries : [tile]));
      const late = queue.filter(
        item => item.sentLate && !item.activity.proofRequired && !item.resubmitOf,
      );
      const together = (item: ReviewItem) =>
        late.includes(item)
          ? late.filter(
              other => other.userId === item.userId && other.challengeId === item.challengeId,
            )
          : [item];
      expect(contents).toEqual(queue.filter(item => together(item)[0] === item).map(together));
      expect(tiles.map(isBatch)).toEqual(
        contents.map(entries => entries.length > 1 || (!whole && late.includes(entries[0]!))),
      );
    }),
    { seed: 1 },
  );
});
