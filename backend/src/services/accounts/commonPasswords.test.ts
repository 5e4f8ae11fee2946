import { dictionary } from '@zxcvbn-ts/language-common';
import fc from 'fast-check';
import { isCommonPassword } from './commonPasswords.ts';

const LISTED = dictionary['passwords-common'];
const listed = fc.nat(LISTED.length - 1).map(index => LISTED[index]!);

test('a password on the list is common in any case', () => {
  fc.assert(fc.property(fc.mixedCase(listed), isCommonPassword), { seed: 1, numRuns: 500 });
});

test('holding a listed password, or being part of one, does not make a password common', () => {
  fc.assert(
    fc.property(listed, password => !isCommonPassword(`${password} on a kite`)),
    { seed: 1 },
  );
  expect(['assword12', '123456","password', 'x'.repeat(128)].filter(isCommonPassword)).toEqual([]);
});

test.each(['00000000', 'AAAAaaaa', '20272027', 'abcdefgh', '87654321'])(
  'the repeat or run %s is common',
  password => expect(isCommonPassword(password)).toBe(true),
);
