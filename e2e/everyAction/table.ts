import type { Action } from './action.ts';
import type { Route } from './network.ts';
import { ACCOUNT_ACTIONS } from './rows/accounts.ts';
import { CHALLENGE_ACTIONS } from './rows/challenges.ts';
import { CHAT_ACTIONS } from './rows/chat.ts';
import { GROUP_ACTIONS } from './rows/groups.ts';
import { HYDRATION_ACTIONS } from './rows/hydration.ts';
import { CORRECTION_ACTIONS } from './rows/corrections.ts';
import { HOSTING_ACTIONS } from './rows/hosting.ts';
import { MODERATION_ACTIONS } from './rows/moderation.ts';
import { PROOF_ACTIONS } from './rows/proofs.ts';
import { REPORT_ACTIONS } from './rows/reports.ts';

export const ACTIONS: Action[] = [
  ...ACCOUNT_ACTIONS,
  ...CHALLENGE_ACTIONS,
  ...PROOF_ACTIONS,
  ...GROUP_ACTIONS,
  ...REPORT_ACTIONS,
  ...CORRECTION_ACTIONS,
  ...HOSTING_ACTIONS,
  ...MODERATION_ACTIONS,
  ...CHAT_ACTIONS,
  ...HYDRATION_ACTIONS,
];

/** The changing routes that nothing on a screen leads to, and why. */
export const WITHOUT_ACTION: Partial<Record<Route, string>> = {
  saveHydrationSettings: 'It only delivers settings that an older version of the app left unsent.',
};
