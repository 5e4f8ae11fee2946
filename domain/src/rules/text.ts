import { TEXT_LIMITS } from '../limits.ts';

// No character takes more UTF-16 units than this when it is typed as a letter and its marks.
const MOST_UNITS_PER_CHARACTER = 6;
const LONGEST_TEXT = Math.max(...Object.values(TEXT_LIMITS).map(({ max }) => max));

// Unicode's stream-safe format allows 30 marks in a row, which is more than any language uses.
// U+FF9E and U+FF9F are letters that NFKC turns into marks.
const PILE_OF_MARKS = /(?<![\p{M}\uFF9E\uFF9F])([\p{M}\uFF9E\uFF9F]{31,})/u;

/** False when composing could not bring a text within `characters`. It reads none of the text. */
export function couldFit(text: string, characters: number): boolean {
  return text.length <= characters * MOST_UNITS_PER_CHARACTER;
}

/** `normalize`, leaving any pile of marks as it is: sorting one takes quadratic time. */
export function normalizeText(text: string, form: 'NFC' | 'NFKC'): string {
  return text
    .split(PILE_OF_MARKS)
    .map((part, index) => (index % 2 === 0 ? part.normalize(form) : part))
    .join('');
}

/** Trimmed and composed. A text too long for every field is only trimmed. */
export function cleanText(text: string): string {
  const trimmed = text.trim();
  return couldFit(trimmed, LONGEST_TEXT) ? normalizeText(trimmed, 'NFC') : trimmed;
}

export function countCodePoints(text: string): number {
  let count = 0;
  for (let index = 0; index < text.length; count += 1) {
    index += (text.codePointAt(index) ?? 0) > 0xffff ? 2 : 1;
  }
  return count;
}

/** The length that limits and on-screen counters both use. */
export function countCharacters(text: string): number {
  return countCodePoints(cleanText(text));
}

// U+2800, the blank Braille cell, is a symbol that draws nothing.
const VISIBLE = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE.test(text);
}

export function hasControlCharacter(text: string): boolean {
  return /\p{Cc}/u.test(text);
}

/** NUL and half of a surrogate pair do not survive a database. */
export function isStorable(text: string): boolean {
  return !text.includes('\0') && !/\p{Cs}/u.test(text);
}

/** Drops what draws nothing, such as the direction marks that come along with a paste. */
export function withoutInvisibles(text: string): string {
  return text.replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '');
}

/** Equal for names that differ only in case, spacing, width or invisible characters. */
export function comparableName(name: string): string {
  // Through both cases, so that "ß" meets "SS" and "ς" meets "σ".
  return normalizeText(withoutInvisibles(name), 'NFKC')
    .replace(/\s/g, '')
    .toLowerCase()
    .toUpperCase();
}
