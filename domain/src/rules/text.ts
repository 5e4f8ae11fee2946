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

/** Reads "2000", " 2,000 ", "2 000 ml" and full-width digits. Anything else, "2.5" too, is NaN. */
export function wholeNumberFromTyping(typed: string): number {
  const number = /^(\d+|[1-9]\d{0,2}(?:[\s,.'’]\d{3})+)\s*(?:ml|min|pts?|points?)?$/i.exec(
    typed.normalize('NFKC').trim(),
  )?.[1];
  return number === undefined ? NaN : Number(number.replace(/\D/g, ''));
}
