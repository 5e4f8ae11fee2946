import fc from 'fast-check';
import { emailField, profileInput } from '../schemas/account.ts';
import { textField } from '../schemas/fields.ts';
import { countCharacters } from './text.ts';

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
