import { Refusal } from '@wlc/domain';
import {
  DeviceFault,
  isRefusal,
  isSignInTrouble,
  isTemporary,
  isWorthKeeping,
  Unreachable,
  UnreadableReply,
} from '../failures.ts';
import type { StoredItem } from '../../storage/outboxItems.ts';

const GIVE_UP_ON_ERRORS_AFTER_MS = 60 * 60_000;

/** A fault of the server's that is worth trying again, but not for ever. */
export function isServerFault(error: unknown): boolean {
  return (
    error instanceof UnreadableReply ||
    (error instanceof Refusal && (error.status === 500 || error.code === 'bad_media_key'))
  );
}

/** Whether the item should stop being tried, and become "Not sent". */
export function isLasting(error: unknown, item: StoredItem): boolean {
  return isServerFault(error)
    ? item.erringMs >= GIVE_UP_ON_ERRORS_AFTER_MS
    : error instanceof DeviceFault || (error instanceof Refusal && !isWorthKeeping(error));
}

/** Whether `other` would only meet the trouble that `item` met, and so should wait with it. */
export function sharesTrouble(error: unknown, item: StoredItem, other: StoredItem): boolean {
  if (isSignInTrouble(error) || isRefusal(error, 'app_too_old')) {
    return true;
  }
  // An upload can fail where text gets through: on a weak signal, or when the server's disk is full.
  const isAsHeavy = item.photos.length === 0 || other.photos.length > 0;
  if (error instanceof Unreachable) {
    return isAsHeavy;
  }
  // Each kind has limits of its own, and a server that is short of space still takes entries.
  const isLimit = isTemporary(error) && !isServerFault(error);
  return isLimit && isAsHeavy && other.content.kind === item.content.kind;
}
