import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, NUMBER_LIMITS, type Range } from '../limits.ts';
import {
  cleanText,
  couldFit,
  countCodePoints,
  hasControlCharacter,
  hasVisibleCharacter,
  isStorable,
} from '../rules/text.ts';

export const idField = z.guid({ error: 'This is not a valid id.', abort: true }).toLowerCase();

export const mediaKeyField = z
  .string('This is not a photo key.')
  .max(200, 'This is not a photo key.');

// Wide enough for any real use, narrow enough for every database and zone table.
const YEAR = /^2[01]\d\d-/;

export const dateField = z.iso
  .date({ error: 'Choose a real date, as YYYY-MM-DD.', abort: true })
  .regex(YEAR, { error: 'Choose a year from 2000 to 2199.', abort: true });

export const monthField = z
  .string()
  .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Choose a month, as YYYY-MM.');

export const instantField = z.iso.datetime({
  offset: true,
  error: 'Give a date and time such as 2027-01-15T18:00:00Z.',
});

/** Refuses what is far over `characters`, and skips every later check. It goes before the rest. */
export function withSizeCheck(
  text: z.ZodString,
  characters: number,
  error = `Use at most ${characters} characters.`,
): z.ZodString {
  return text.refine(value => couldFit(value, characters), { error, abort: true });
}

export function withLength(text: z.ZodString, { min, max }: Range): z.ZodString {
  const tooShort = min === 1 ? 'This cannot be empty.' : `Use at least ${min} characters.`;
  return text
    .refine(isStorable, 'This holds a character that cannot be saved.')
    .refine(value => countCodePoints(value) >= min, tooShort)
    .refine(value => countCodePoints(value) <= max, `Use at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

/** Free text, which may run over several lines. */
export function textField(length: Range): z.ZodString {
  const trimmed = withSizeCheck(z.string('Enter some text.').trim(), length.max);
  return withLength(trimmed.overwrite(cleanText), length);
}

/** Free text that is null when left blank. */
export function optionalTextField(
  length: Range,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return textField(length)
    .nullable()
    .transform(text => (text === '' ? null : text))
    .optional();
}

/** A name or a title: one visible line. */
export function nameField(length: Range): z.ZodString {
  return textField(length)
    .refine(hasVisibleCharacter, 'Use at least one visible character.')
    .refine(name => !hasControlCharacter(name), 'Remove the line breaks and control characters.')
    .meta({ minLength: length.min, maxLength: length.max });
}

export function wholeNumberField({ min, max }: Range): z.ZodNumber {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return z.number(error).int(error).min(min, error).max(max, error);
}

/** A whole number in a query string. */
export function numberParameter(range: Range): z.ZodType<number, string | number> {
  return z.coerce
    .number<string | number>(`Enter a whole number from ${range.min} to ${range.max}.`)
    .pipe(wholeNumberField(range));
}

/** In an edit, the value that its author saw in each field that they changed. */
export const seenValues = { from: z.record(z.string(), z.unknown(), 'Send an object.').optional() };

/** A word in a reply, whose record the app cannot do without. A new word reads as `fallback`. */
export function enumWithFallback<Word extends string>(
  words: readonly Word[],
  fallback: NoInfer<Word>,
): z.ZodType<Word> {
  return z.preprocess(
    word => (typeof word === 'string' && !words.includes(word as Word) ? fallback : word),
    z.enum(words),
  );
}

export const pageQuery = z.object({
  cursor: z.string().max(500, 'This is not a cursor from this list.').optional(),
  limit: numberParameter(NUMBER_LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** What replaying a create answers once the record has been deleted. */
export const tombstoneSchema = z.object({ id: z.string(), deleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;
