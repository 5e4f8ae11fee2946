import type { HydrationSettings } from '@wlc/domain';
import type { ReminderPermission } from '../../store/hydration.ts';
import type { ReminderScheduler } from './types.ts';

export interface RecordingScheduler extends ReminderScheduler {
  /** The calls since the last `schedule`, which replaces every earlier one. */
  calls: (HydrationSettings | 'cancelToday')[];
}

/** Fires nothing, and notes what it was asked. */
export function recordingScheduler(permission: ReminderPermission): RecordingScheduler {
  const calls: RecordingScheduler['calls'] = [];
  return {
    calls,
    schedule: async settings => void calls.splice(0, calls.length, settings),
    cancelToday: async () => void calls.push('cancelToday'),
    permission: async () => permission,
    requestPermission: async () => permission,
  };
}
