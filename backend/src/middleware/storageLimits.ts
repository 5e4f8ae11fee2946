import type { Context } from '../context/context.ts';
import { dailyLimit, type DailyUse } from '../rateLimits/dailyLimits.ts';

function rethrow(refusal: unknown): never {
  throw refusal;
}

function wasThereAlready(answer: unknown): boolean {
  return (answer as { isNew?: boolean } | undefined)?.isNew === false;
}

/**
 * Runs `store` if the disk has room for this kind and the account is within its daily limit.
 * Otherwise `replay` may still answer a repeated create. What stores nothing costs nothing.
 */
export async function storeWithinLimits<Answer>(
  { disk, limits }: Context,
  use: DailyUse,
  store: () => Promise<Answer>,
  replay: (refusal: unknown) => Promise<Answer> = rethrow,
): Promise<Answer> {
  const { usesReserve, countsRefused } = dailyLimit(use.kind);
  let refund: () => Promise<unknown>;
  try {
    if (!usesReserve) {
      await disk.requireRoom();
    }
    refund = await limits.spend(use);
  } catch (refusal) {
    return replay(refusal);
  }
  let counts = countsRefused === true;
  try {
    const answer = await store();
    counts = !wasThereAlready(answer);
    return answer;
  } finally {
    if (!counts) {
      await refund();
    }
  }
}
