import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { PARTICIPATION_STATES } from '../rules/membership.ts';
import { personSchema } from './account.ts';
import { participationStateField } from './challenge.ts';
import { pageOf, pageQuery, textField } from './fields.ts';

const scoredPerson = personSchema
  .omit({ id: true })
  .extend({ userId: z.string(), score: z.number() });

export const participantQuery = pageQuery.extend({
  state: z.enum(PARTICIPATION_STATES, 'Choose active, left or removed.').default('active'),
  /** The start of any word of a name. */
  search: textField(TEXT_LIMITS.nameSearch).default(''),
  order: z.enum(['joined', 'quietest'], 'Choose joined or quietest.').default('joined'),
});
export type ParticipantQuery = z.output<typeof participantQuery>;

export const participantSchema = scoredPerson.extend({
  joinedAt: z.string(),
  state: participationStateField,
  /** Only a private challenge's creator is told. Null for them when nothing has been logged. */
  lastLoggedAt: z.string().nullish(),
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
  /** How many of those each can decide. An entry that is open to both counts for both. */
  pendingWith: z
    .object({ creator: z.number(), moderators: z.number() })
    .default({ creator: 0, moderators: 0 }),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
