import {
  dayCount,
  monthOf,
  shiftDate,
  shiftMonth,
  type ActivityInput,
  type CalendarDate,
  type CalendarMonth,
  type Challenge,
  type ChallengeInput,
  type Span,
  type Visibility,
} from '@wlc/domain';
import { challengeValuesOf } from '../../services/challengeEditing.ts';
import { newId } from '../../services/ids.ts';

export const BLANK_ACTIVITY: ActivityInput = {
  name: '',
  points: 10,
  proofRequired: false,
  frequency: 'daily',
};

const PRIVATE_DAYS = 30;

/** What is left of a month from tomorrow on, or the next month if nothing is. */
function restOfMonth(wanted: CalendarMonth, tomorrow: CalendarDate): Span {
  const startDate = `${wanted}-01` > tomorrow ? `${wanted}-01` : tomorrow;
  return { startDate, endDate: shiftDate(`${shiftMonth(monthOf(startDate), 1)}-01`, -1) };
}

interface NewChallengeOptions {
  visibility: Visibility;
  month?: CalendarMonth;
  copyOf?: Challenge;
}

export function newValues(
  { visibility, month, copyOf }: NewChallengeOptions,
  today: CalendarDate,
): ChallengeInput {
  const tomorrow = shiftDate(today, 1);
  const wanted = month ?? (copyOf ? shiftMonth(monthOf(copyOf.startDate), 1) : monthOf(tomorrow));
  const span =
    visibility === 'public'
      ? restOfMonth(wanted, tomorrow)
      : {
          startDate: tomorrow,
          endDate: shiftDate(today, copyOf ? dayCount(copyOf) : PRIVATE_DAYS),
        };
  const words = copyOf
    ? challengeValuesOf(copyOf)
    : { title: '', description: '', activities: [BLANK_ACTIVITY] };
  // The id is part of the draft, so that saving again after a lost reply makes no twin.
  return { ...words, ...span, visibility, id: newId() };
}
