import type { KeyObject } from 'node:crypto';
import { createDataFolder, loadTokenSecret, type DataFolder } from '../config/dataFolder.ts';
import { Disk } from '../config/disk.ts';
import { createLog, type Log } from '../config/log.ts';
import { asOperatorError, type Settings } from '../config/settings.ts';
import { openDatabase, type Database } from '../database/database.ts';
import { createLiveEvents, type LiveEvents } from '../liveEvents/liveEvents.ts';
import { migrate } from '../migrations/migrate.ts';
import { createQueues, type Queues } from '../rateLimits/queues.ts';
import { createRateLimits, type RateLimits } from '../rateLimits/rateLimits.ts';

/** The parts of a context that no setting changes, and that tests replace. */
export interface ContextOptions {
  now: () => number;
  /** bcrypt's work factor. */
  passwordCost: number;
}

/** What services need of the running server. */
export interface Context extends ContextOptions {
  settings: Settings;
  log: Log;
  folder: DataFolder;
  disk: Disk;
  tokenSecret: KeyObject;
  db: Database;
  events: LiveEvents;
  limits: RateLimits;
  queues: Queues;
  close(): Promise<void>;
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
  { now = () => Date.now(), passwordCost = 12 }: Partial<ContextOptions> = {},
): Promise<Context> {
  const unusableFolder = asOperatorError(
    `The data folder ${settings.dataDir} cannot be used`,
    'Set DATA_DIR to a folder that this user can write.',
  );
  const folder = await createDataFolder(settings.dataDir).catch(unusableFolder);
  const log = createLog(settings.logLevel);
  const disk = new Disk(folder, log);
  const db = await disk
    .makingRoom(() => openMigrated(settings))
    .catch(
      asOperatorError(
        'The database cannot be opened',
        settings.databaseUrl === null
          ? 'Check DATA_DIR, or restore from a backup.'
          : 'Check DATABASE_URL, and that the database exists and its server is running.',
      ),
    );
  const tokenSecret = await loadTokenSecret(folder);
  const events = createLiveEvents(settings.redisUrl, log);
  const limits = createRateLimits(settings.redisUrl, log, now);
  return {
    now,
    passwordCost,
    settings,
    log,
    folder,
    disk,
    tokenSecret,
    db: { ...db, write: work => disk.makingRoom(() => db.write(work)) },
    events,
    limits,
    queues: createQueues(settings),
    async close() {
      limits.close();
      events.close();
      await db.engine.close();
    },
  };
}
