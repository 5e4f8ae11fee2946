/** Holds only the title's letters and digits, so that every file system takes it. */
export function resultsFileName(title: string, isFinal: boolean): string {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  // 50 characters of 4 bytes each leave room within a name's 255 bytes.
  const name = Array.from(words.join('-')).slice(0, 50).join('');
  return `${[name, isFinal ? 'final' : 'provisional', 'results'].filter(Boolean).join('-')}.csv`;
}
