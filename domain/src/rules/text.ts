export function cleanText(text: string): string {
  return text.normalize('NFC').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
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
  return withoutInvisibles(name).normalize('NFKC').replace(/\s/g, '').toLowerCase().toUpperCase();
}
