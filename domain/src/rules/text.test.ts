import fc from 'fast-check';
import { emailField, profileInput, signUpInput } from '../schemas/account.ts';
import { textField } from '../schemas/fields.ts';
import { cleanText, comparableName, couldFit, countCharacters } from './text.ts';

const isName = (displayName: string) => profileInput.safeParse({ displayName }).success;

test('characters are code points, after composing and trimming', () => {
  expect([' e\u0301 ', '😀😀', '李明'].map(countCharacters)).toEqual([1, 2, 2]);
});

test('a counter on screen never disagrees with the limit', () => {
  const field = textField({ min: 0, max: 5 });
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', maxLength: 8 }),
      text => field.safeParse(text).success === countCharacters(text) <= 5,
    ),
    { seed: 1 },
  );
});

test('the size check passes every character, decomposed', () => {
  const characters = Array.from({ length: 0x30000 }, (_, code) => String.fromCodePoint(code));
  expect(characters.filter(character => !couldFit(character.normalize('NFD'), 1))).toEqual([]);
});

test('text at its limit is valid when decomposed, padded or piled with marks', () => {
  const field = textField({ min: 0, max: 100 });
  const padding = ' \n'.repeat(50_000);
  const greek = '\u1F82'.repeat(100);
  expect(field.parse(padding + greek.normalize('NFD') + padding)).toBe(greek);
  const pile = '\u0301\u0316'.repeat(48);
  expect(field.parse(`e\u0301x${pile}e\u0301!`)).toBe(`\u00E9x${pile}\u00E9!`);
  for (const typed of [`${greek}!`, 'x'.repeat(100_000)]) {
    expect(field.safeParse(typed).error?.issues).toMatchObject([
      { message: 'Use at most 100 characters.' },
    ]);
  }
});

test('cleaning is NFC short of 31 marks in a row, and a second cleaning changes nothing', () => {
  const marks = (most: number) =>
    fc.string({
      unit: fc.constantFrom(...'\u0301\u0316\u0344\u0F73'),
      maxLength: most,
      size: 'max',
    });
  const texts = (mostMarks: number) =>
    fc
      .array(fc.tuple(fc.constantFrom(...'ae \u00E9\uFB2C\u1100\u1161'), marks(mostMarks)))
      .map(parts => parts.flat().join(''));
  fc.assert(
    fc.property(texts(30), text => cleanText(text) === text.normalize('NFC').trim()),
    { seed: 1 },
  );
  fc.assert(
    fc.property(texts(60), text => cleanText(cleanText(text)) === cleanText(text)),
    { seed: 1, numRuns: 500 },
  );
});

test('a password is exact NFC whatever it holds, as its stored hash is', () => {
  const password = `a${'\u0301\u0316'.repeat(60)}`;
  expect(signUpInput.parse({ email: 'a@b.de', password }).password).toBe(password.normalize('NFC'));
});

test('a counter does not normalise a paste that no field could hold', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  expect(countCharacters(`a${'\u0301'.repeat(64_000)}${'\u0316'.repeat(64_000)}`)).toBe(128_001);
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
});

test('a name needs a visible character and holds no control character', () => {
  expect(['李明', 'Zoë', '👩‍🍳', 'می‌نا'].filter(name => !isName(name))).toEqual([]);
  expect(
    ['A', '  ', '\u200B\u200B', '\u3164\u3164', '\u2800\u2800', 'A\nB', 'A\0B', 'A\uD800'].filter(
      isName,
    ),
  ).toEqual([]);
});

test('an e-mail address is cleaned as it is pasted, or refused', () => {
  expect([' Ana@Example.com\n', 'zoë+x@bücher.de'].map(typed => emailField.parse(typed))).toEqual([
    'ana@example.com',
    'zoë+x@bücher.de',
  ]);
  expect(
    [
      'ana',
      'ana@example',
      'a b@example.com',
      'a@b@c.de',
      'ana@example.com.',
      'ana@example,com',
    ].filter(typed => emailField.safeParse(typed).success),
  ).toEqual([]);
});

test('names compare equal whatever their case, spacing and width, and not otherwise', () => {
  const wide = (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
  const typedLetter = fc.record({
    letter: fc.constantFrom(...'abcxyz019-'),
    style: fc.constantFrom(String, wide, (letter: string) => letter.toUpperCase()),
    gap: fc.constantFrom('', ' ', '\u00A0', '\u3000', '\u200B'),
  });
  fc.assert(
    fc.property(fc.array(typedLetter), letters => {
      const name = letters.map(({ letter }) => letter).join('');
      const retyped = letters.map(({ letter, style, gap }) => gap + style(letter)).join('');
      expect(comparableName(retyped)).toBe(comparableName(name));
      expect(comparableName(`${retyped} 2`)).not.toBe(comparableName(name));
    }),
    { seed: 1 },
  );
  expect(comparableName('Fußball')).toBe(comparableName('FUSSBALL'));
  expect(new Set(['Café', 'Cafe', '🏃', '🚴'].map(comparableName)).size).toBe(4);
});
