import { z } from 'zod';
import { NUMBER_LIMITS } from '../limits.ts';
import { dateField, idField, instantField, seenValues, wholeNumberField } from './fields.ts';

const TIME_ERROR = 'Choose a time, as HH:mm.';
const timeField = z
  .string(TIME_ERROR)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: TIME_ERROR, abort: true });

const editableFields = z.object({
  goalMl: wholeNumberField(NUMBER_LIMITS.goalMl),
  cupMl: wholeNumberField(NUMBER_LIMITS.cupMl),
  startTime: timeField,
  endTime: timeField,
  intervalMin: wholeNumberField(NUMBER_LIMITS.intervalMin),
  enabled: z.boolean('Say whether reminders are on.'),
});

export const hydrationChanges = editableFields.partial().extend(seenValues);
export type HydrationChanges = z.output<typeof hydrationChanges>;

export const hydrationSettingsSchema = editableFields
  .extend({
    /** When Save was tapped, so that the last save wins over one that is only delivered later. */
    savedAt: instantField.nullish(),
  })
  .refine(({ startTime, endTime }) => endTime > startTime, {
    path: ['endTime'],
    error: 'The end must be after the start.',
  });
export type HydrationSettings = z.infer<typeof hydrationSettingsSchema>;

export const DEFAULT_HYDRATION_SETTINGS: HydrationSettings = {
  goalMl: 2000,
  cupMl: 250,
  startTime: '08:00',
  endTime: '22:00',
  intervalMin: 120,
  enabled: false,
  savedAt: null,
};

export const waterLogInput = z.object({
  id: idField.optional(),
  amountMl: wholeNumberField(NUMBER_LIMITS.cupMl),
  loggedAt: instantField,
  dayDate: dateField,
});

export const waterLogSchema = z.object({
  id: z.string(),
  userId: z.string(),
  amountMl: z.number(),
  loggedAt: z.string(),
  dayDate: z.string(),
});
export type WaterLog = z.infer<typeof waterLogSchema>;
