/** Someone can join through the API before they have set up a profile. */
export function nameOf({ displayName }: { displayName: string | null }): string {
  return displayName ?? 'New member';
}
