// A word starts after anything but a letter or digit. In a script without spaces, anywhere may.
const WORD_START =
  /(?<![\p{L}\p{N}])[\p{L}\p{N}]|[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|\p{So}/gu;
const NOT_SEARCHED = /[^\p{L}\p{N}\p{So}]/gu;
const LONGEST_KEY = 30;

function withoutCaseOrAccents(text: string): string {
  // Through both cases, so that "ß" meets "SS". Hangul is left in its letters, as it is typed.
  return text
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .replace(/[\p{M}\p{Cf}]/gu, '');
}

/** What someone typed to find a name, in the form of `nameKeys`. */
export function searchKey(typed: string): string {
  const letters = withoutCaseOrAccents(typed).replace(NOT_SEARCHED, '');
  return Array.from(letters).slice(0, LONGEST_KEY).join('');
}

/** A name from the start of each of its words. A search finds it when it begins one of these. */
export function nameKeys(name: string): string[] {
  const text = withoutCaseOrAccents(name);
  const starts = Array.from(text.matchAll(WORD_START), match => match.index).slice(0, LONGEST_KEY);
  return [...new Set(starts.map(start => searchKey(text.slice(start))))];
}
