/** Turns a stored value of one version into the next version's. It may throw on a damaged one. */
export type MigrationStep = (value: unknown) => unknown;

/** Version 1 did not record which settings were changed, so all of them count as changed. */
function holdUnsentSettingsAsEdit(value: unknown): unknown {
  const { settings, unsent } = value as { settings: object; unsent: boolean };
  return { settings, unsent: unsent ? settings : null, superseded: [], refusal: null };
}

function addGroupsToHome(value: unknown): unknown {
  const reply = value as { queryKey: unknown[]; data: object };
  return reply.queryKey[0] === 'getHome'
    ? { ...reply, data: { groups: [], ...reply.data } }
    : reply;
}

/** A step and not a default, so that an older tab cannot send yesterday's entry as today's. */
function addForYesterday(value: unknown): unknown {
  const item = value as { content: { kind: string } };
  return item.content.kind === 'entry'
    ? { ...item, content: { forYesterday: false, ...item.content } }
    : item;
}

/**
 * Each kind of stored value, with its steps in order: the first takes version 1 to version 2. To
 * change a stored shape, add a step. A released step never changes.
 */
export const MIGRATIONS = {
  signIn: [],
  clock: [],
  outboxItem: [addForYesterday],
  challengeDraft: [],
  hydrationSettings: [holdUnsentSettingsAsEdit],
  waterLogs: [],
  cachedReply: [addGroupsToHome],
  heldDecisions: [],
  unsentMessage: [],
  dismissedNotices: [],
} satisfies Record<string, MigrationStep[]>;
