import { couldFit, normalizeText, withoutInvisibles } from './text.ts';

/** The units that each kind of field takes, and how many places each moves the decimal point. */
const UNITS = {
  millilitres: [
    { spelling: /^(mls?|millilit(re|er)s?)$/, places: 0 },
    { spelling: /^(cl|centilit(re|er)s?)$/, places: 1 },
    { spelling: /^(dl|decilit(re|er)s?)$/, places: 2 },
    { spelling: /^(l|ltrs?|lit(re|er)s?)$/, places: 3 },
  ],
  minutes: [{ spelling: /^min(ute)?s?$/, places: 0 }],
  points: [{ spelling: /^(pt|point)s?$/, places: 0 }],
};
export type FieldUnit = keyof typeof UNITS;

export interface TypedNumber {
  /** NaN unless the text can mean one whole number only. */
  value: number;
  /** Why it is NaN, when there is more to say than that it is no number. */
  problem?: string;
}

interface Decimal {
  whole: string;
  fraction: string;
}

const LONGEST_NUMBER = 100;
const DIGIT = /\p{Nd}/u;
const AMOUNT_AND_UNIT = /^([\d ,.'’\u066B\u066C]*\d[,.]?) ?(?:(\p{L}[\p{L}\p{M} ]{0,19})\.?)?$/u;
// U+066B and U+066C are the Arabic decimal and thousands separators.
const UNGROUPED = /^(\d*)(?:[,.\u066B](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'’\u066C])\d{3}(?:\2\d{3})*)(?:(?!\2)[,.\u066B](\d*))?$/;

/** Unicode keeps each script's digits together from 0 to 9, and some such tens side by side. */
function valueOfDigit(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) {
    before += 1;
  }
  return before % 10;
}

function inPlainCharacters(typed: string): string {
  // NFKC would turn the superscript of "5²" into a digit, and make 52.
  const text = withoutInvisibles(normalizeText(typed.replace(/\p{No}/gu, '?'), 'NFKC'));
  return Array.from(text, character =>
    DIGIT.test(character) ? valueOfDigit(character) : character,
  )
    .join('')
    .replace(/\u060C/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
}

function readGrouped(amount: string): Decimal | undefined {
  const [, whole, , fraction = ''] = GROUPED.exec(amount) ?? [];
  return whole === undefined ? undefined : { whole: whole.replace(/\D/g, ''), fraction };
}

function readUngrouped(amount: string): Decimal | undefined {
  const [, whole, fraction = ''] = UNGROUPED.exec(amount) ?? [];
  return whole === undefined ? undefined : { whole, fraction };
}

function unread(problem?: string): TypedNumber {
  return { value: NaN, problem };
}

/** Reads "٢٥٠", "250.0", "2,000" and "2,5 l" as a whole number of the field's unit. */
export function readTypedNumber(typed: string, fieldUnit: FieldUnit): TypedNumber {
  const text = typed.trim();
  if (!couldFit(text, LONGEST_NUMBER)) {
    return unread();
  }
  const [, amount, unit] = AMOUNT_AND_UNIT.exec(inPlainCharacters(text)) ?? [];
  if (amount === undefined) {
    return unread();
  }
  const takesLitres = fieldUnit === 'millilitres';
  const places =
    unit === undefined
      ? 0
      : UNITS[fieldUnit].find(({ spelling }) => spelling.test(unit.toLowerCase()))?.places;
  if (places === undefined) {
    return unread(`Use ${takesLitres ? 'ml or l' : fieldUnit} here, not "${unit}".`);
  }

  // "1.500" reads both ways. In the field's own unit, which has no fractions, it can only be 1500.
  const [grouped, ungrouped] = [readGrouped(amount), readUngrouped(amount)];
  if (grouped && ungrouped && places > 0) {
    const small = Number(`${ungrouped.whole}.${ungrouped.fraction}`);
    return unread(`${amount} could mean ${small} or ${grouped.whole}. Enter it in ${fieldUnit}.`);
  }
  const number = grouped ?? ungrouped;
  if (!number) {
    return unread();
  }

  // The point is moved in the text, because 1.1 * 100 is not 110 in floating point.
  const fraction = number.fraction.padEnd(places, '0');
  if (/[1-9]/.test(fraction.slice(places))) {
    const advice = takesLitres && unit === undefined ? ' For litres, add "l".' : '';
    return unread(`This is not a whole number of ${fieldUnit}.${advice}`);
  }
  return { value: Number(number.whole + fraction.slice(0, places)) };
}
