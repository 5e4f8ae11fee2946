import type { HydrationSettings } from '@wlc/domain';
import type { ReminderPermission } from '../../store/hydration.ts';

export interface ReminderScheduler {
  /** Replaces all reminders; with `enabled` off, leaves none. */
  schedule(settings: HydrationSettings): Promise<void>;
  /** Leaves none for the rest of today, and the usual ones from tomorrow. */
  cancelToday(): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
}
