import { comparableName } from '@wlc/domain';

/** Someone can join through the API before they have set up a profile, or have their name cleared. */
export function nameOf({ displayName }: { displayName: string | null }): string {
  return displayName ?? 'New member';
}

// A screen reader draws no pill, so a name that borrows a mark's words is said to be only a name.
const WORDS_OF_A_MARK = /MODERATOR|CREATOR|NAMED/;

/** For a screen reader. What `PersonName` draws, in words. */
export function spokenName(
  person: { displayName: string | null; isModerator: boolean; isCreator?: boolean },
  isCreator = person.isCreator,
): string {
  const name = nameOf(person);
  const marks = [person.isModerator && 'Moderator', isCreator && 'Creator'].filter(Boolean);
  if (marks.length > 0) {
    return `${marks.join(' and ')}, named ${name}`;
  }
  return WORDS_OF_A_MARK.test(comparableName(name)) ? `Member, named ${name}` : name;
}
