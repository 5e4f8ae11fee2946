import { z } from 'zod';
import { participationStateField } from './challenge.ts';
import { pageOf } from './fields.ts';

const scoredPerson = z.object({
  userId: z.string(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  score: z.number(),
});

export const participantSchema = scoredPerson.extend({
  joinedAt: z.string(),
  state: participationStateField,
});
export type Participant = z.infer<typeof participantSchema>;

export const leaderboardRowSchema = scoredPerson.extend({ rank: z.number() });
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

export const leaderboardSchema = pageOf(leaderboardRowSchema).extend({
  /** Pass as `cursor` for the rows above this page; null at the top. */
  previousCursor: z.string().nullable(),
  me: leaderboardRowSchema.nullable(),
  final: z.boolean(),
  /** Active participants' entries that wait for review. */
  pendingCount: z.number(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
