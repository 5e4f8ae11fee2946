import {
  changedFields,
  conflictingFields,
  editBetween,
  hydrationChanges,
  hydrationSettingsSchema,
  pickFields,
  Refusal,
  type HydrationChanges,
  type HydrationSettings,
} from '@wlc/domain';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { exclusively } from '../../device/locks';
import { userKey } from '../../storage/disk.ts';
import { MIGRATIONS } from '../../storage/migrations.ts';
import { storedFormat } from '../../storage/storedFormat.ts';
import { useHydration, type StoredSettings } from '../../store/hydration.ts';
import { describeSettings } from '../../wording/hydration.ts';
import { call } from '../api/call.ts';
import { DeviceFault, isWorthKeeping } from '../failures.ts';

const format = storedFormat<StoredSettings>(
  MIGRATIONS.hydrationSettings,
  z.object({
    settings: hydrationSettingsSchema,
    unsent: hydrationChanges.nullable(),
    superseded: z.array(hydrationChanges),
    refusal: z.string().nullable(),
  }),
);

function settingsKey(userId: string): string {
  return userKey(userId, 'hydration');
}

export function readSettings(userId: string): Promise<StoredSettings | undefined> {
  return format.read(settingsKey(userId));
}

/** Changes take turns, so that none is worked out from settings that another is replacing. */
function store(change: (stored: StoredSettings) => Partial<StoredSettings> | false): Promise<void> {
  return exclusively('hydration settings', async () => {
    const { userId, settings, unsent, superseded, refusal } = useHydration.getState();
    const inMemory = { settings, unsent, superseded, refusal };
    // The disk comes first, because another tab may have queued an edit there.
    const stored = (userId && (await readSettings(userId))) || inMemory;
    const changes = change(stored);
    const latest = { ...stored, ...changes };
    if (userId !== null && changes) {
      await format.write(settingsKey(userId), latest).catch(() => {
        throw new DeviceFault('The settings could not be saved on your device.');
      });
    }
    if (userId === useHydration.getState().userId && !isEqual(inMemory, latest)) {
      useHydration.setState(latest);
    }
  });
}

/** Takes the server's settings if they were saved later than this device's. */
export function adoptSettings(theirs: HydrationSettings): Promise<void> {
  return store(
    ({ settings, unsent }) =>
      !unsent && (theirs.savedAt ?? '') > (settings.savedAt ?? '') && { settings: theirs },
  );
}

async function explain(refusal: Refusal, edit: HydrationChanges): Promise<string> {
  if (refusal.code !== 'edit_conflict') {
    return refusal.message;
  }
  const theirs = await call('getHydrationSettings');
  return `Changed elsewhere to ${describeSettings(theirs, conflictingFields(theirs, edit))}.`;
}

/** A value that this device sent before correcting it is not a change made elsewhere. */
async function recogniseOwnSaves(): Promise<void> {
  const { userId, superseded: earlier } = useHydration.getState();
  if (userId === null || earlier.length === 0) {
    return;
  }
  const theirs = await call('getHydrationSettings', {}, { userId });
  await store(({ unsent, superseded }) => {
    const own = conflictingFields(theirs, unsent ?? {}).filter(field =>
      superseded.some((sent: Partial<HydrationSettings>) => sent[field] === theirs[field]),
    );
    return {
      unsent: unsent && { ...unsent, from: { ...unsent.from, ...pickFields(theirs, own) } },
      superseded: [],
    };
  });
}

/** Sends the unsent edit. Without an answer it does nothing, and runs again on reconnect. */
export function sendSettings(): Promise<void> {
  return exclusively('hydration sender', async () => {
    await recogniseOwnSaves();
    const { userId, settings, unsent: edit, refusal } = useHydration.getState();
    if (userId === null || edit === null || refusal !== null) {
      return;
    }
    try {
      const { from, ...sent } = edit;
      // Settings migrated from version 1 do not say what was changed, so there the later save wins.
      const saved = await (from
        ? call('updateHydrationSettings', { body: edit }, { userId })
        : call('saveHydrationSettings', { body: settings }, { userId }));
      // An edit made meanwhile follows on from the values just sent.
      await store(({ unsent }) =>
        isEqual(unsent, edit)
          ? { settings: saved, unsent: null }
          : { unsent: unsent && { ...unsent, from: { ...unsent.from, ...sent } } },
      );
    } catch (error) {
      if (error instanceof Refusal && !isWorthKeeping(error)) {
        const reason = await explain(error, edit);
        await store(({ unsent }) => isEqual(unsent, edit) && { refusal: reason });
      }
    }
  }).catch(() => undefined);
}

/** Applies an edit on this device, and starts to send it. */
export async function saveSettings({ from, ...changes }: HydrationChanges): Promise<void> {
  await store(({ settings, unsent, superseded }) => ({
    settings: { ...settings, ...changes },
    unsent: { ...unsent, ...changes, from: { ...from, ...unsent?.from } },
    superseded: superseded.concat(unsent ?? []),
    refusal: null,
  }));
  void sendSettings();
}

/** After a refusal: sends this device's edit again, whatever was changed elsewhere. */
export async function insistOnSettings(): Promise<void> {
  await store(({ unsent }) => ({ unsent: { ...unsent, from: {} }, refusal: null }));
  await sendSettings();
}

/** After a refusal: drops the fields that were changed elsewhere or, if none was, the whole edit. */
export async function discardRefusedSettings(): Promise<void> {
  const theirs = await call('getHydrationSettings');
  await store(({ unsent }) => {
    const { from, ...mine } = unsent ?? {};
    const disputed = conflictingFields(theirs, { ...mine, from });
    const kept = changedFields(theirs, mine).filter(
      field => disputed.length > 0 && !disputed.includes(field),
    );
    const settings = { ...theirs, ...pickFields({ ...theirs, ...mine }, kept) };
    return {
      settings,
      unsent: kept.length > 0 ? editBetween(theirs, settings) : null,
      superseded: [],
      refusal: null,
    };
  });
  await sendSettings();
}
