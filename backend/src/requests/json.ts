import { Refusal } from '@wlc/domain';

// The largest real input, 100 decisions, has 500. Parsing 256 KB of brackets would take 30 ms.
const MOST_JSON_VALUES = 2000;

function isEscaped(text: string, index: number): boolean {
  let backslashes = 0;
  while (text[index - backslashes - 1] === '\\') {
    backslashes += 1;
  }
  return backslashes % 2 === 1;
}

/** Where the string that opens at `start` closes, or the end of the text if it never does. */
function closingQuote(text: string, start: number): number {
  let quote = text.indexOf('"', start + 1);
  while (quote !== -1 && isEscaped(text, quote)) {
    quote = text.indexOf('"', quote + 1);
  }
  return quote === -1 ? text.length : quote;
}

/** Counts the commas and opening brackets outside strings, and stops at the limit. */
function holdsTooManyValues(text: string): boolean {
  let values = 0;
  for (let index = 0; index < text.length && values <= MOST_JSON_VALUES; index += 1) {
    const character = text[index];
    if (character === '"') {
      index = closingQuote(text, index);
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
