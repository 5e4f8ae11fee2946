import { z } from 'zod';
import { NUMBER_LIMITS } from './limits.ts';

/** Each refusal's HTTP status, and what it says unless its cause has something more exact. */
export const REFUSALS = {
  malformed: [400, 'The request could not be read.'],
  unauthorized: [401, 'Please sign in again.'],
  invalid_credentials: [401, 'That e-mail and password do not match.'],
  forbidden: [403, 'You are not allowed to do that.'],
  not_participant: [403, 'Join this challenge first.'],
  removed: [403, 'You were removed from this challenge.'],
  suspended: [403, 'This account is suspended.'],
  wrong_password: [403, 'That password is not right.'],
  not_found: [404, 'Not found'],
  code_not_found: [404, 'Code not found'],
  already_logged: [409, 'Already logged'],
  already_reported: [409, 'You have reported this before, and a moderator kept it.'],
  already_resolved: [409, 'This report has already been dealt with.'],
  edit_conflict: [409, 'This was changed elsewhere in the meantime.'],
  challenge_full: [409, 'This challenge is full.'],
  challenge_started: [409, 'This challenge has started, so it can no longer be edited.'],
  has_participants: [409, 'Others take part in this challenge, so it cannot be deleted.'],
  results_final: [409, 'The results are final, so this can no longer be changed.'],
  entry_rejected: [
    409,
    'This entry was rejected, so it stays. Any photo of it can still be erased.',
  ],
  photo_in_use: [409, 'This photo is needed until the results are final.'],
  nothing_overdue: [409, 'None of your entries has waited 7 days for the creator.'],
  email_taken: [409, 'An account with this e-mail already exists.'],
  id_taken: [409, 'That id is already in use.'],
  too_large: [413, 'That is too large.'],
  not_a_jpeg: [415, 'That file is not a complete JPEG photo.'],
  invalid: [422, 'Please check what you entered.'],
  photo_required: [422, 'This activity needs a photo.'],
  bad_media_key: [422, 'That photo is no longer available. Please add it again.'],
  challenge_not_started: [422, 'This challenge has not started yet.'],
  challenge_ended: [422, 'This challenge has ended.'],
  too_late: [422, 'It is too late to send this entry.'],
  app_too_old: [426, 'This version of the app is too old. Please update it.'],
  rate_limited: [429, 'Too many requests. Please try again shortly.'],
  internal: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'The server cannot do that right now. Please try again later.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

export const refusalSchema = z.object({
  // Any text, because a newer server has codes that an installed app does not know.
  code: z.string().meta({ examples: Object.keys(REFUSALS) }),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
export type FieldMessages = Record<string, string>;

/** A "no" whose message is fit to show. The server throws it and the app rebuilds it. */
export class Refusal extends Error {
  readonly code: RefusalCode | 'unrecognised';
  readonly status: number;
  readonly fields: FieldMessages | undefined;

  constructor(code: RefusalCode, message: string = REFUSALS[code][1], fields?: FieldMessages) {
    super(message);
    this.code = code;
    this.status = REFUSALS[code][0];
    this.fields = fields;
  }

  /** A refusal as it arrived. Its status and message hold even when its code is new. */
  static fromReply(status: number, { code, message, fields }: RefusalBody): Refusal {
    return Object.assign(new Refusal('internal', message, fields), {
      status,
      code: Object.keys(REFUSALS).includes(code) ? code : 'unrecognised',
    });
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A refusal that a form shows beside one field. */
export function fieldRefusal(
  code: RefusalCode,
  field: string,
  message: string = REFUSALS[code][1],
): Refusal {
  return new Refusal(code, message, { [field]: message });
}

// No input has a longer list than this, and checking 80,000 items would only stall the refusal.
const LONGEST_LIST_CHECKED = NUMBER_LIMITS.decisions.max + 1;

function withListsCut(input: unknown): unknown {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return input;
  }
  return Object.fromEntries(
    Object.entries(input).map(([name, value]: [string, unknown]) => [
      name,
      Array.isArray(value) ? value.slice(0, LONGEST_LIST_CHECKED) : value,
    ]),
  );
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(withListsCut(input));
  if (result.success) {
    return result.data;
  }
  const fields: FieldMessages = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.')] ??= issue.message;
  }
  throw new Refusal('invalid', Object.values(fields)[0], fields);
}
