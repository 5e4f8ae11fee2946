import type { ReviewItem } from '@wlc/domain';
import { formatDay } from './dates.ts';
import { nameOf } from './people.ts';

/** "Ana, Meal, Sun 10 Jan". */
export function describeProof({ member, activity, dayDate }: ReviewItem): string {
  return [nameOf(member), activity.name, formatDay(dayDate)].join(', ');
}
