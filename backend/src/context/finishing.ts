import { describeError } from '../config/log.ts';
import { StepsStopped } from '../database/steps.ts';
import type { Context } from './context.ts';

/**
 * Awaits work that upkeep will take up again, and logs its failure in place of throwing. The steps
 * that follow a committed change go through this, so that its request never reads as refused.
 */
export async function finishOrLeaveToUpkeep(
  { log }: Context,
  subject: string,
  work: () => Promise<unknown>,
): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof StepsStopped)) {
      log.error(`${subject} failed`, describeError(error));
    }
  }
}
