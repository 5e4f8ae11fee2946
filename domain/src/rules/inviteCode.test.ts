import fc from 'fast-check';
import { INVITE_ALPHABET, readInviteCode } from './inviteCode.ts';

test('case, width, spaces, dashes and invisible characters do not matter', () => {
  const wide = (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
  const typedLetter = fc.record({
    letter: fc.constantFrom(...INVITE_ALPHABET),
    style: fc.constantFrom(String, wide, (letter: string) => letter.toLowerCase()),
    filler: fc.constantFrom(
      '',
      ' ',
      '-',
      '–',
      '−',
      '\n',
      '\u00A0',
      '\u200B',
      '\u200E',
      '\uFEFF',
      '\u00AD',
    ),
  });
  fc.assert(
    fc.property(fc.array(typedLetter, { minLength: 6, maxLength: 6 }), letters => {
      const typed = letters.map(({ letter, style, filler }) => filler + style(letter)).join('');
      expect(readInviteCode(typed)).toBe(letters.map(({ letter }) => letter).join(''));
    }),
    { seed: 1 },
  );
});

test('a pasted link gives its code, and anything malformed gives none', () => {
  expect(readInviteCode('Join us! https://example.com/app/join/k7m2qx?x=1')).toBe('K7M2QX');
  expect(['', 'K7M2Q', 'K7M2QXX', 'K7M2Q0', 'K7M2QI'].map(readInviteCode)).toEqual(
    Array(5).fill(null),
  );
});
