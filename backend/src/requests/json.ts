import { Refusal } from '@wlc/domain';

// The largest real input, 100 decisions, has 500. Parsing 256 KB of brackets would take 30 ms.
const MOST_JSON_VALUES = 2000;

/** Counts the commas and opening brackets outside strings, and stops at the limit. */
function holdsTooManyValues(text: string): boolean {
  let values = 0;
  let isInString = false;
  for (let index = 0; index < text.length && values <= MOST_JSON_VALUES; index += 1) {
    const character = text[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      index += character === '\\' ? 1 : 0;
    } else if (character === ',' || character === '[' || character === '{') {
      values += 1;
    }
  }
  return values > MOST_JSON_VALUES;
}

/** The object or list in a body or a frame. Its size is checked before it is parsed. */
export function parseJson(text: string): object {
  if (holdsTooManyValues(text)) {
    throw new Refusal('too_large', `A request can hold at most ${MOST_JSON_VALUES} values.`);
  }
  try {
    const parsed: unknown = JSON.parse(text);
    if (typeof parsed === 'object' && parsed !== null) {
      return parsed;
    }
  } catch {
    // Refused below, like JSON that is no object.
  }
  throw new Refusal('malformed', 'The body is not valid JSON.');
}
