/** No 0, O, 1, I or L, which are mistaken for each other. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 6;

const WELL_FORMED = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const FILLER = /[\p{White_Space}\p{Dash}\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u30FC]/gu;

/** A code as people type it: case, width, spaces, dashes and invisible characters do not matter. */
export function withoutFiller(typed: string): string {
  return typed.normalize('NFKC').replace(FILLER, '').toUpperCase();
}

/** Where an invite link points, below the app's address. */
export function invitePath(code: string): string {
  return `join/${code}`;
}

/** The code in what someone typed or pasted, an invite link included; null when there is none. */
export function readInviteCode(typed: string): string | null {
  const linked = /\/join\/(\w+)/.exec(typed)?.[1];
  const code = withoutFiller(linked ?? typed);
  return WELL_FORMED.test(code) ? code : null;
}
