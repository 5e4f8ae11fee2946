import { z } from 'zod';
import { accountSchema, earnedBadgeSchema } from './account.ts';
import { challengeSchema } from './challenge.ts';
import { decisionNoticeSchema } from './entry.ts';
import { groupSchema } from './group.ts';
import { hydrationSettingsSchema, waterLogSchema } from './hydration.ts';

export const homeSchema = z.object({
  account: accountSchema,
  featured: challengeSchema.nullable(),
  /** The scheduled and active challenges that I take part in. */
  challenges: z.array(challengeSchema),
  /** How many more of them there are, past what one reply holds. */
  moreChallenges: z.number().default(0),
  /** The last two weeks' decisions that still stand, newest first, in ended challenges too. */
  notices: z.array(decisionNoticeSchema).default([]),
  /** The groups I have joined, so that the app can post in them offline. */
  groups: z.array(groupSchema),
  badges: z.array(earnedBadgeSchema),
  toReview: z.number(),
  /** For moderators from the 20th: next month, while it has no public challenge. */
  monthToPublish: z.string().nullable(),
  /** `logs` are today's. */
  hydration: z.object({ settings: hydrationSettingsSchema, logs: z.array(waterLogSchema) }),
});
export type Home = z.infer<typeof homeSchema>;
