import fc from 'fast-check';
import { nameKeys, searchKey } from './nameSearch.ts';

const finds = (name: string, typed: string) =>
  nameKeys(name).some(key => key.startsWith(searchKey(typed)));

test.each([
  ['Zoë O’Brien', "zoe o'b"],
  ['Zoë O’Brien', 'brien'],
  ['Straße', 'STRASS'],
  ['Ｋｅｎ', 'ken'],
  ['山田太郎', '太郎'],
  ['김민수', '민ㅅ'],
  ['Οδυσσεύς', 'οδυσσευσ'],
  ['🌸Mia', '🌸'],
])('%s is found by %s', (name, typed) => expect(finds(name, typed)).toBe(true));

test('the middle of a word finds nobody', () => expect(finds('Joanna', 'anna')).toBe(false));

test('a name finds itself, and its keys are few and fit their column', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 30 }), name => {
      const keys = nameKeys(name);
      expect(searchKey(name) === '' || finds(name, name)).toBe(true);
      expect(Math.max(keys.length, ...keys.map(key => [...key].length))).toBeLessThanOrEqual(30);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
