import fc from 'fast-check';
import { INVITE_ALPHABET, possibleInviteCodes, readInviteCode } from './inviteCode.ts';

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

const anyCode = fc.string({
  unit: fc.constantFrom(...INVITE_ALPHABET),
  minLength: 6,
  maxLength: 6,
});

test.each([
  '§.',
  '"§"',
  '“§”',
  '„§“',
  '« § »',
  '「§」。',
  'ʼ§ʼ',
  '`§`',
  '*§*',
  '_§_',
  '(§)!',
  '#§',
  '§ 🎉',
  'Code: §',
  'code§',
  'Invite code\n§',
  'Código: §',
  '邀请码§',
  'invite—§',
  '§, I said: §',
  '§ is the code',
  'Summer starts! The code is "§"',
  '§ at https://summer.example/app',
  'https://mail.example/?to=https%3A%2F%2Fsummer.example%2Fapp%2Fjoin%2F§&x=1',
])('any code is found in %j', text => {
  fc.assert(
    fc.property(anyCode, fc.boolean(), (code, isLower) => {
      expect(readInviteCode(text.replaceAll('§', isLower ? code.toLowerCase() : code))).toBe(code);
    }),
    { seed: 1 },
  );
});

test('a code in groups is found behind a label', () => {
  const texts = ['Code: K7M 2QX.', 'code k7m–2qx', 'Código: K7 M2 QX', 'Use K7M-2QX', '"K7M 2QX"'];
  expect(texts.map(readInviteCode)).toEqual(texts.map(() => 'K7M2QX'));
});

test('an invitation gives its code, whatever its title, its line breaks, or where it is cut off', () => {
  const titles = fc.array(fc.oneof(anyCode, fc.constant('SUMMER'), fc.string()), { maxLength: 4 });
  const breaks = fc.constantFrom('\n', '\r\n', ' ', '');
  fc.assert(
    fc.property(anyCode, titles, breaks, fc.nat(120), (code, title, lineBreak, kept) => {
      const sentence = `Join "${title.join(' ')}" on Weight Loss Community with code ${code}.`;
      const links = `${lineBreak}In the app: wlc://app/join/${code}${lineBreak}In a browser: https://summer.example/app/join/${code}`;
      expect(readInviteCode(sentence + links.slice(0, kept))).toBe(code);
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(readInviteCode('Join "Code SUMMER" with code K7M2QX. wlc://app/join/K7M2QX')).toBe(
    'K7M2QX',
  );
});

test.each([
  'SUMMER K7M2QX',
  'SUMMER is the code, K7M2QX',
  'SUMMER-K7M2QX',
  'Code SUMMER or code K7M2QX',
  'Code: SUMMER or K7M2QX',
  'Code: SUMMER, K7M2QX',
  '"Summer" has the code K7M 2QX',
  'wlc://app/join/SUMMER wlc://app/join/K7M2QX',
])('%j holds two possible codes, and neither is chosen', text => {
  expect(possibleInviteCodes(text)).toEqual(['SUMMER', 'K7M2QX']);
  expect(readInviteCode(text)).toBeNull();
});

test('a second code that cannot be a word is not passed over', () => {
  expect(possibleInviteCodes('Code: K7M2QX (it was 8HJ3PW)')).toEqual(['K7M2QX', '8HJ3PW']);
  expect(possibleInviteCodes('Code: K7M2QX, thanks')).toEqual(['K7M2QX']);
});
