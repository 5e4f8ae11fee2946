import { normalizeText, withoutInvisibles } from './text.ts';

/** No 0, O, 1, I or L, which are mistaken for each other. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 6;

const WELL_FORMED = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

// These read upper-cased text. A script without capitals ends a word, as it may have no spaces.
const FILLER = /[^\p{Lu}\p{Nd}]/gu;
const WORD = /([\p{Lu}\p{Nd}]+)/gu;
const DASHED_WORD = /([\p{Lu}\p{Nd}-]+)/gu;
const IN_LINK = /(?:\/|%2F)JOIN(?:\/|%2F)([A-Z\d]+)/g;
const WEB_ADDRESS = /:\/\/\S+/g;
// A comma or the end of a sentence cuts the label off: "K7M2QX is the code, thanks".
const AFTER_LABEL = /\bCODE(?: IS)?[^A-Z\d,.;!?]{1,9}([A-Z\d-]+)/g;
const SPACED_AFTER_LABEL = /(?:\bCODE(?: IS\b)?|:)[^A-Z\d,.;!?]{0,9}([A-Z\d -]+)/g;

/** A code as people type it: only its letters and digits matter, in any case or width. */
export function withoutFiller(typed: string): string {
  return normalizeText(typed, 'NFKC').toUpperCase().replace(FILLER, '');
}

/** Where an invite link points, below the app's address. */
export function invitePath(code: string): string {
  return `join/${code}`;
}

function captures(text: string, ...patterns: RegExp[]): string[] {
  return patterns.flatMap(pattern => Array.from(text.matchAll(pattern), match => match[1] ?? ''));
}

function codesAmong(pieces: string[]): string[] {
  const longEnough = pieces.filter(piece => piece.length >= INVITE_CODE_LENGTH);
  return [...new Set(longEnough.map(withoutFiller))].filter(code => WELL_FORMED.test(code));
}

/** A label can head a list, "Code: K7M2QX or 8HJ3PW", so what follows counts if it is no word. */
function labelledCodes(prose: string): string[] {
  const labelled = codesAmong(captures(prose, AFTER_LABEL));
  if (labelled.length === 0) {
    return [];
  }
  const later = captures(prose.slice(prose.search(AFTER_LABEL)), WORD);
  return [...labelled, ...later.filter(word => /\d/.test(word))];
}

/** Each code that a text may mean. Words such as "summer" fit too, so the surest sign decides. */
export function possibleInviteCodes(typed: string): string[] {
  const text = withoutInvisibles(normalizeText(typed, 'NFKC'))
    .toUpperCase()
    .replace(/[\p{Dash}\u30FC]/gu, '-');
  const prose = text.replace(WEB_ADDRESS, ' ');
  const surestFirst = [
    captures(text, IN_LINK),
    [text],
    labelledCodes(prose),
    captures(prose, WORD, DASHED_WORD, SPACED_AFTER_LABEL),
  ];
  return surestFirst.map(codesAmong).find(codes => codes.length > 0) ?? [];
}

/** The code in what someone typed or pasted; null unless there is exactly one. */
export function readInviteCode(typed: string): string | null {
  const [code = null, ...others] = possibleInviteCodes(typed);
  return others.length === 0 ? code : null;
}
