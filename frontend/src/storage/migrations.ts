/** Turns a stored value of one version into the next version's. It may throw on a damaged one. */
export type MigrationStep = (value: unknown) => unknown;

/**
 * Each kind of stored value, with its steps in order: the first takes version 1 to version 2. To
 * change a stored shape, add a step. A released step never changes.
 */
export const MIGRATIONS = {
  signIn: [],
  clock: [],
  outboxItem: [],
  challengeDraft: [],
  hydrationSettings: [],
  waterLogs: [],
  cachedReply: [],
} satisfies Record<string, MigrationStep[]>;
