import { z } from 'zod';
import { MIGRATIONS } from '../storage/migrations.ts';
import { storedFormat } from '../storage/storedFormat.ts';

const KEY = 'clock';
const format = storedFormat(
  MIGRATIONS.clock,
  z.object({ offset: z.number(), lastSeen: z.number() }),
);

let clock = { offset: 0, lastSeen: 0 };

export async function restoreClock(): Promise<void> {
  clock = (await format.read(KEY)) ?? clock;
}

/** The phone's clock, corrected, and never earlier than the last server time seen. */
export function serverNow(): number {
  return Math.max(Date.now() + clock.offset, clock.lastSeen);
}

/**
 * The server read its clock at some moment between our request and its reply. The offset moves
 * only as far as that requires, so a slow reply cannot set a right clock wrong.
 */
export function noteServerTime(serverTime: number, sentAt: number): void {
  const offset = Math.min(Math.max(clock.offset, serverTime - Date.now()), serverTime - sentAt);
  clock = { offset, lastSeen: serverTime };
  // The next reply saves it again.
  format.write(KEY, clock).catch(() => undefined);
}
