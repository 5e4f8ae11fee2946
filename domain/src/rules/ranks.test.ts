import fc from 'fast-check';
import { withSharedRanks } from './ranks.ts';

const SEEDED = { seed: 10, numRuns: 500 };

const leaderboards = fc
  .array(fc.record({ score: fc.nat(6) }), { maxLength: 30, size: 'max' })
  .map(rows => rows.sort((a, b) => b.score - a.score));

test('a rank is one more than the number of higher scores', () => {
  const property = fc.property(leaderboards, rows => {
    expect(withSharedRanks(rows)).toEqual(
      rows.map(row => ({ row, rank: rows.filter(({ score }) => score > row.score).length + 1 })),
    );
  });
  fc.assert(property, SEEDED);
});

test('a page has the ranks of the whole leaderboard, wherever it starts', () => {
  const property = fc.property(leaderboards, rows => {
    const whole = withSharedRanks(rows);
    whole.forEach(({ rank }, index) => {
      const page = withSharedRanks(rows.slice(index), { rank, position: index + 1 });
      expect(page.map(ranked => ranked.rank)).toEqual(
        whole.slice(index).map(ranked => ranked.rank),
      );
    });
  });
  fc.assert(property, SEEDED);
});
