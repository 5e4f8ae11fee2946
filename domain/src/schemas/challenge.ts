import { z } from 'zod';
import { NUMBER_LIMITS, TEXT_LIMITS } from '../limits.ts';
import type { CalendarDate } from '../rules/calendar.ts';
import { CHALLENGE_STATUSES, dayCount } from '../rules/challengeDays.ts';
import { PARTICIPATION_STATES } from '../rules/membership.ts';
import { VISIBILITIES } from '../rules/roles.ts';
import { ENTRY_STATUSES, FREQUENCIES, type EntrySummary } from '../rules/slots.ts';
import { comparableName } from '../rules/text.ts';
import { personSchema } from './account.ts';
import {
  dateField,
  enumWithFallback,
  idField,
  nameField,
  seenValues,
  textField,
  wholeNumberField,
} from './fields.ts';

const { activities: activityCount, challengeDays } = NUMBER_LIMITS;

export const visibilityField = z.enum(VISIBILITIES, 'Choose public or private.');
const frequencyField = z.enum(FREQUENCIES, 'Choose once or daily.');
export const participationStateField = enumWithFallback(PARTICIPATION_STATES, 'left');

export const activityInput = z.object({
  name: nameField(TEXT_LIMITS.activityName),
  points: wholeNumberField(NUMBER_LIMITS.activityPoints),
  proofRequired: z.boolean('Say whether a photo is required.'),
  frequency: frequencyField,
});
export type ActivityInput = z.output<typeof activityInput>;

const activityList = z
  .array(activityInput, 'Add at least one activity.')
  .min(activityCount.min, 'Add at least one activity.')
  .max(activityCount.max, `Use at most ${activityCount.max} activities.`);

function refuseRepeatedNames(activities: ActivityInput[], context: z.RefinementCtx): void {
  const names = activities.map(({ name }) => comparableName(name));
  names.forEach((name, index) => {
    const first = names.indexOf(name);
    if (name !== '' && first < index) {
      context.addIssue({
        code: 'custom',
        path: [index, 'name'],
        message: `Activity ${first + 1} already has this name.`,
      });
    }
  });
}

const editableFields = z.object({
  title: nameField(TEXT_LIMITS.challengeTitle),
  description: textField(TEXT_LIMITS.challengeDescription),
  startDate: dateField,
  endDate: dateField,
  activities: activityList.superRefine(refuseRepeatedNames),
});

export const challengeChanges = editableFields.partial().extend(seenValues);
export type ChallengeChanges = z.output<typeof challengeChanges>;

export const challengeInput = editableFields
  .extend({
    id: idField.optional(),
    description: editableFields.shape.description.default(''),
    visibility: visibilityField,
    /** False to host a private challenge without a seat in it. */
    takePart: z.boolean('Say whether you take part.').optional(),
  })
  .refine(span => dayCount(span) >= challengeDays.min, {
    path: ['endDate'],
    error: 'The end cannot be before the start.',
  })
  .refine(span => dayCount(span) <= challengeDays.max, {
    path: ['endDate'],
    error: `A challenge lasts at most ${challengeDays.max} days.`,
  });
export type ChallengeInput = z.output<typeof challengeInput>;

// Stored activities may share a name, which must not stop an edit that leaves them as they are.
const inputKeepingActivities = challengeInput.safeExtend({ activities: activityList });

/** `challengeInput` for someone whose date is `today`. */
export function challengeInputOn(
  today: CalendarDate,
  { keepsActivities = false } = {},
): typeof challengeInput {
  const input = keepsActivities ? inputKeepingActivities : challengeInput;
  return input.refine(({ startDate }) => startDate >= today, {
    path: ['startDate'],
    error: 'The start cannot be in the past.',
  });
}

export const activitySchema = z.object({
  id: z.string(),
  challengeId: z.string(),
  name: z.string(),
  points: z.number(),
  proofRequired: z.boolean(),
  frequency: frequencyField,
});
export type Activity = z.infer<typeof activitySchema>;

export const entrySummarySchema = z.object({
  id: z.string(),
  activityId: z.string(),
  dayDate: z.string(),
  status: z.enum(ENTRY_STATUSES),
  resubmittedLater: z.boolean(),
  reviewedAt: z.string().nullable(),
}) satisfies z.ZodType<EntrySummary>;

export const myParticipationSchema = z.object({
  state: participationStateField,
  joinedAt: z.string(),
  score: z.number(),
  pendingPoints: z.number(),
  /** Null unless active. */
  rank: z.number().nullable(),
  timeZone: z.string(),
  /** The instant at which each day starts and, last, the end. */
  dayStarts: z.array(z.string()),
  /** My overdue entries that only the creator sees, which `askModerator` would open. */
  overdueWithCreator: z.number().default(0),
  /** A summary of each of my entries, oldest received first. Installed apps rely on this name. */
  marks: z.array(entrySummarySchema),
});
export type MyParticipation = z.infer<typeof myParticipationSchema>;

export const challengeSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  visibility: visibilityField,
  month: z.string().nullable(),
  startDate: z.string(),
  endDate: z.string(),
  /** Null for all but the creator. */
  inviteCode: z.string().nullable(),
  /** Null, like `creator`, once that account is deleted. */
  creatorId: z.string().nullable(),
  creator: personSchema.nullable(),
  /** For outside programs: the app works it out from the dates, also offline. */
  status: enumWithFallback(CHALLENGE_STATUSES, 'scheduled'),
  activities: z.array(activitySchema),
  participantCount: z.number(),
  possiblePoints: z.number(),
  featured: z.boolean(),
  me: myParticipationSchema.nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;
