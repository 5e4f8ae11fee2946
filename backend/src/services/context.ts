import type { KeyObject } from 'node:crypto';
import type { Role } from '@wlc/domain';
import { createDataFolder, loadTokenSecret, type DataFolder } from '../config/dataFolder.ts';
import { createLog, type Log } from '../config/log.ts';
import { explained, type Settings } from '../config/settings.ts';
import { openDatabase, type Database } from '../database/database.ts';
import { migrate } from '../migrations/migrate.ts';
import { createLiveEvents, type LiveEvents } from './liveEvents.ts';
import { createRateLimits, type RateLimits } from './rateLimits.ts';

/** What a server takes from its surroundings rather than from its settings. */
export interface Surroundings {
  now: () => number;
  /** bcrypt's work factor. */
  passwordCost: number;
}

export interface Context extends Surroundings {
  settings: Settings;
  log: Log;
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

async function openMigrated(settings: Settings): Promise<Database> {
  const db = openDatabase(settings);
  await migrate(db).catch(async (error: unknown) => {
    await db.engine.close();
    throw error;
  });
  return db;
}

/** Opens the data folder and the database, and brings both up to date. */
export async function openContext(
  settings: Settings,
  { now = () => Date.now(), passwordCost = 12 }: Partial<Surroundings> = {},
): Promise<Context> {
  const unusableFolder = explained(
    `The data folder ${settings.dataDir} cannot be used`,
    'Set DATA_DIR to a folder that this user can write.',
  );
  const folder = await createDataFolder(settings.dataDir).catch(unusableFolder);
  const db = await openMigrated(settings).catch(
    explained(
      'The database cannot be opened',
      settings.databaseUrl === null
        ? 'Check DATA_DIR, or restore from a backup.'
        : 'Check DATABASE_URL, and that the database exists and its server is running.',
    ),
  );
  const tokenSecret = await loadTokenSecret(folder);
  const log = createLog(settings.logLevel);
  const events = createLiveEvents(settings.redisUrl, log);
  const limits = createRateLimits(settings.redisUrl, log);
  return {
    now,
    passwordCost,
    settings,
    log,
    folder,
    tokenSecret,
    db,
    events,
    limits,
    async close() {
      limits.close();
      events.close();
      await db.engine.close();
    },
  };
}
