import fc from 'fast-check';
import { flag } from '../database/columns.ts';
import { seqAbove } from './paging.ts';
import { MOST_PASSED_OVER, readShownPage } from './shownPages.ts';

const run = fc.tuple(fc.boolean(), fc.oneof(fc.nat(5), fc.nat(2 * MOST_PASSED_OVER)));

test('the pages hold each shown row once, and none reads far past the limit', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(run, { maxLength: 6 }),
      fc.integer({ min: 1, max: 100 }),
      async (runs, limit) => {
        const rows = runs
          .flatMap(([isShown, length]) => Array(isShown ? length % 250 : length).fill(isShown))
          .map((isShown, index) => ({ seq: index + 1, isShown: flag(isShown) }));
        const seen: number[] = [];
        let cursor: string | undefined;
        do {
          const query = { cursor, limit };
          let rowsRead = 0;
          const { items, nextCursor } = await readShownPage(query, {
            start: seqAbove(query),
            async read(after, count) {
              rowsRead += count;
              return rows.slice(after, after + count);
            },
            positionOf: row => row.seq,
            present: row => row.seq,
          });
          expect(items.length).toBeLessThanOrEqual(limit);
          expect(rowsRead).toBeLessThanOrEqual(MOST_PASSED_OVER + limit + 100);
          expect(
            items.length === limit || nextCursor === null || rowsRead >= MOST_PASSED_OVER,
          ).toBe(true);
          seen.push(...items);
          cursor = nextCursor ?? undefined;
        } while (cursor);
        expect(seen).toEqual(rows.filter(row => row.isShown).map(row => row.seq));
      },
    ),
    { seed: 12, numRuns: 60 },
  );
});
