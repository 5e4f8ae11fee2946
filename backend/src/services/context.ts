import type { KeyObject } from 'node:crypto';
import type { Role } from '@wlc/domain';
import { createDataFolder, loadTokenSecret, type DataFolder } from '../config/dataFolder.ts';
import { createLog, type Log } from '../config/log.ts';
import type { Settings } from '../config/settings.ts';
import { openDatabase, type Database } from '../database/database.ts';
import { migrate } from '../migrations/migrate.ts';
import { createLiveEvents, type LiveEvents } from './liveEvents.ts';
import { createRateLimits, type RateLimits } from './rateLimits.ts';

/** What a server takes from its surroundings rather than from its settings. */
export interface Surroundings {
  now: () => number;
  log: Log;
  /** bcrypt's work factor. */
  passwordCost: number;
}

export interface Context extends Surroundings {
  settings: Settings;
  folder: DataFolder;
  tokenSecret: KeyObject;
  db: Database;
  events: LiveEvents;
  limits: RateLimits;
  close(): Promise<void>;
}

/** Who is asking. */
export interface Caller {
  id: string;
  role: Role;
  signInId: string;
  /** The phone's zone: an IANA name, or an offset such as `+05:30`. */
  timeZone: string;
}

/** A record from a create: new, or there already. */
export interface Created<Record> {
  record: Record;
  isNew: boolean;
}

/** Opens the data folder and the database, and brings both up to date. */
export async function openContext(
  settings: Settings,
  { now = () => Date.now(), log = createLog(), passwordCost = 12 }: Partial<Surroundings> = {},
): Promise<Context> {
  const folder = await createDataFolder(settings.dataDir);
  const db = openDatabase(settings);
  await migrate(db).catch(async (error: unknown) => {
    await db.engine.close();
    throw error;
  });
  const limits = createRateLimits();
  return {
    now,
    log,
    passwordCost,
    settings,
    folder,
    tokenSecret: await loadTokenSecret(folder),
    db,
    events: createLiveEvents(),
    limits,
    async close() {
      limits.close();
      await db.engine.close();
    },
  };
}
