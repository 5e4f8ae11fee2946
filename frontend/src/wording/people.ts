/** Someone can join through the API before they have set up a profile. */
export function nameOf({ displayName }: { displayName: string | null }): string {
  return displayName ?? 'New member';
}

/** For a screen reader. What `PersonName` draws, in words. */
export function spokenName(
  person: { displayName: string | null; isModerator: boolean },
  isCreator = false,
): string {
  const marks = [person.isModerator && 'Moderator', isCreator && 'Creator'].filter(Boolean);
  return marks.length > 0 ? `${marks.join(' and ')}, named ${nameOf(person)}` : nameOf(person);
}
