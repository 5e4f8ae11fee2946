import fc from 'fast-check';
import { applyEdit, editBetween } from './edits.ts';

const values = fc.record(
  {
    name: fc.constantFrom('Ana', 'Bo', 'Cy'),
    goal: fc.constantFrom(null, 'Walk', 'Run'),
    keys: fc.subarray(['a', 'b']),
  },
  { noNullPrototype: true },
);

test('of two edits to one copy, both hold, or the second is refused for the fields that they dispute', () => {
  fc.assert(
    fc.property(values, values, values, (opened, first, second) => {
      const stored = applyEdit(opened, editBetween(opened, first));
      expect(stored).toEqual(first);
      const fields = Object.keys(opened);
      const versionsOf = (field: string, ...copies: object[]) =>
        new Set(copies.map(copy => String(copy[field]))).size;
      const disputed = fields.filter(field => versionsOf(field, opened, first, second) === 3);
      const save = () => applyEdit(stored, editBetween(opened, second));
      if (disputed.length > 0) {
        const messages = Object.fromEntries(disputed.map(field => [field, expect.any(String)]));
        expect(save).toThrow(expect.objectContaining({ code: 'edit_conflict', fields: messages }));
      } else {
        const winnerOf = (field: string) =>
          versionsOf(field, opened, second) === 2 ? second : first;
        expect(save()).toEqual(
          Object.fromEntries(fields.map(field => [field, winnerOf(field)[field]])),
        );
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an edit that is sent twice does not conflict with itself', () => {
  fc.assert(
    fc.property(values, values, (opened, edited) => {
      expect(applyEdit(edited, editBetween(opened, edited))).toEqual(edited);
    }),
    { seed: 1 },
  );
});

test('an edit that does not say what it saw replaces what is there', () => {
  expect(applyEdit({ name: 'Ana', goal: 'Walk' }, { name: 'Bo' })).toEqual({
    name: 'Bo',
    goal: 'Walk',
  });
});
