import { create } from 'zustand';

interface UserDataState {
  /** Whose stored data is loaded: null for nobody's, undefined while the app starts. */
  loadedFor: string | null | undefined;
  /** Set when this device's storage cannot be read. */
  fault: unknown;
}

export const useUserData = create<UserDataState>(() => ({
  loadedFor: undefined,
  fault: undefined,
}));
