import { Refusal } from '../refusal.ts';

export const PARTICIPATION_STATES = ['active', 'left', 'removed'] as const;
export type ParticipationState = (typeof PARTICIPATION_STATES)[number];

/** What someone who is not an active participant is told. Undefined is for one who never joined. */
export function outsiderRefusal(state: ParticipationState | undefined): Refusal {
  return new Refusal(state === 'removed' ? 'removed' : 'not_participant');
}
