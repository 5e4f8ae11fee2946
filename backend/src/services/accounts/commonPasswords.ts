import { readFileSync } from 'node:fs';

// Searched as bytes: the list takes 0.5 MB so, and importing the package adds 15 MB to the process.
const LIST_AS_JSON = readFileSync(require.resolve('@zxcvbn-ts/language-common/src/passwords.json'));

// The list leaves out most repeats and runs, because zxcvbn finds those by their pattern.
const SHORT_REPEAT = /^(?=.{1,16}$)(.{1,4})\1+$/;
const RUNS = ['01234567890', 'abcdefghijklmnopqrstuvwxyz'].flatMap(run => [
  run,
  [...run].reverse().join(''),
]);

export function isCommonPassword(password: string): boolean {
  const lowerCase = password.toLowerCase();
  return (
    SHORT_REPEAT.test(lowerCase) ||
    RUNS.some(run => run.includes(lowerCase)) ||
    LIST_AS_JSON.includes(JSON.stringify(lowerCase))
  );
}
