import { z } from 'zod';
import { accountSchema, earnedBadgeSchema } from './account.ts';
import { challengeSchema } from './challenge.ts';
import { hydrationSettingsSchema, waterLogSchema } from './hydration.ts';

export const homeSchema = z.object({
  account: accountSchema,
  featured: challengeSchema.nullable(),
  /** Those I am active in that are scheduled or active. */
  challenges: z.array(challengeSchema),
  badges: z.array(earnedBadgeSchema),
  toReview: z.number(),
  /** For moderators from the 20th: next month, while it has no public challenge. */
  monthToPublish: z.string().nullable(),
  /** `logs` are today's. */
  hydration: z.object({ settings: hydrationSettingsSchema, logs: z.array(waterLogSchema) }),
});
export type Home = z.infer<typeof homeSchema>;
