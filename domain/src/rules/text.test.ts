import fc from 'fast-check';
import { emailField, profileInput } from '../schemas/account.ts';
import { textField } from '../schemas/fields.ts';
import { comparableName, countCharacters } from './text.ts';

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
