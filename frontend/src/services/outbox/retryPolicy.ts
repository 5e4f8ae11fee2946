import { Refusal } from '@wlc/domain';
import {
  DeviceFault,
  isRefusal,
  isSignInTrouble,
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
  if (item.photos.length === 0 || isSignInTrouble(error) || isRefusal(error, 'app_too_old')) {
    return !isServerFault(error);
  }
  // An upload can fail where text gets through: on a weak signal, or when the server's disk is full.
  return (
    other.photos.length > 0 && (error instanceof Unreachable || isRefusal(error, 'rate_limited'))
  );
}
