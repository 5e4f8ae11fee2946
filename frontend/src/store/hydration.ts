import {
  DEFAULT_HYDRATION_SETTINGS,
  type HydrationChanges,
  type HydrationSettings,
  type WaterLog,
} from '@wlc/domain';
import { create } from 'zustand';

export type ReminderPermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

export interface StoredSettings {
  /** The settings in force on this device, with `unsent` applied. */
  settings: HydrationSettings;
  /** An edit made on this device that the server does not have yet. */
  unsent: HydrationChanges | null;
  /** Earlier forms of `unsent`, any of which the server may hold if its reply was lost. */
  superseded: HydrationChanges[];
  /** Why the server refused `unsent`, which then waits for its author's choice. */
  refusal: string | null;
}

interface HydrationState extends StoredSettings {
  userId: string | null;
  /** The last week's cups that the server has. Those still queued are in the outbox. */
  logs: WaterLog[];
  permission: ReminderPermission;
}

export const NO_HYDRATION: HydrationState = {
  userId: null,
  settings: DEFAULT_HYDRATION_SETTINGS,
  unsent: null,
  superseded: [],
  refusal: null,
  logs: [],
  permission: 'undecided',
};

export const useHydration = create<HydrationState>(() => NO_HYDRATION);
