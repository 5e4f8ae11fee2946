import { COMPLETION_PERCENT } from './scoring.ts';

export const STREAK_BADGE_DAYS = 7;

export const BADGE_CODES = ['first_entry', 'streak_7', 'challenge_completed'] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const BADGES: Record<BadgeCode, { title: string; rule: string }> = {
  first_entry: { title: 'First entry', rule: 'Log your first activity' },
  streak_7: {
    title: `${STREAK_BADGE_DAYS}-day streak`,
    rule: `Have a daily activity approved for ${STREAK_BADGE_DAYS} days in a row`,
  },
  challenge_completed: {
    title: 'Challenge completed',
    rule: `Earn ${COMPLETION_PERCENT}% of a challenge's points`,
  },
};
