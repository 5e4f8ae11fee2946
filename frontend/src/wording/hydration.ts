import type { HydrationSettings } from '@wlc/domain';
import { formatNumber } from './numbers.ts';

/** "a goal of 2,500 ml, a cup of 300 ml". */
export function describeSettings(settings: HydrationSettings, fields: string[]): string {
  const phrases: Record<string, string> = {
    goalMl: `a goal of ${formatNumber(settings.goalMl)} ml`,
    cupMl: `a cup of ${formatNumber(settings.cupMl)} ml`,
    startTime: `reminders from ${settings.startTime}`,
    endTime: `reminders until ${settings.endTime}`,
    intervalMin: `reminders every ${settings.intervalMin} min`,
    enabled: `reminders ${settings.enabled ? 'on' : 'off'}`,
  };
  return fields.map(field => phrases[field]).join(', ');
}
