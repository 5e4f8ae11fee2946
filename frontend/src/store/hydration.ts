import { DEFAULT_HYDRATION_SETTINGS, type HydrationSettings, type WaterLog } from '@wlc/domain';
import { create } from 'zustand';
import type { ReminderPermission } from '../services/reminders/types.ts';

interface HydrationState {
  userId: string | null;
  settings: HydrationSettings;
  /** The settings are saved on this device, and not yet on the server. */
  unsent: boolean;
  /** The last week's cups that the server has. Those still queued are in the outbox. */
  logs: WaterLog[];
  permission: ReminderPermission;
}

export const NO_HYDRATION: HydrationState = {
  userId: null,
  settings: DEFAULT_HYDRATION_SETTINGS,
  unsent: false,
  logs: [],
  permission: 'undecided',
};

export const useHydration = create<HydrationState>(() => NO_HYDRATION);
