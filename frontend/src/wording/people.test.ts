import { spokenName } from './people.ts';

test.each([
  ['Ana', false, false, 'Ana'],
  ['Ana', true, false, 'Moderator, named Ana'],
  ['Ana', false, true, 'Creator, named Ana'],
  ['Ana', true, true, 'Moderator and Creator, named Ana'],
  ['Ana 🛡 Moderator', false, false, 'Member, named Ana 🛡 Moderator'],
  ['Moderater, named Ana', false, false, 'Member, named Moderater, named Ana'],
  ['ｃｒｅａ\u200Bｔｏｒ', false, false, 'Member, named ｃｒｅａ\u200Bｔｏｒ'],
  ['Moderator, named Ana', false, true, 'Creator, named Moderator, named Ana'],
])('%s (moderator: %s, creator: %s) is said as %s', (displayName, isModerator, isCreator, said) => {
  expect(spokenName({ displayName, isModerator }, isCreator)).toBe(said);
});
