import { closeSync, existsSync, fsyncSync, openSync } from 'node:fs';
import { chmod, copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  createDataFolder,
  dataFolderAt,
  flush,
  OWNER_ONLY,
  type DataFolder,
} from '../../config/dataFolder.ts';
import { OperatorError, type Settings } from '../../config/settings.ts';
import type { Context } from '../../context/context.ts';
import { sql } from '../../database/sql.ts';
import { eraseDeletedAccounts } from '../accountDeletion/deletion.ts';
import { PHOTO_SIZES, photoPath } from '../media/files.ts';
import { IS_ATTACHED, isStillAttached } from './check.ts';

// A backup is laid out like a data folder. This file marks it as one, and is its lock.
const MARKER = 'wlc-backup.lock';
const GIVE_WAY_MS = 15;
const PAGES_PER_SYNC = 500;

function requireSqlite({ databaseUrl }: Settings): void {
  if (databaseUrl !== null) {
    throw new OperatorError(
      'This command is for SQLite. With DATABASE_URL, use mysqldump and copy the media folder: see docs/backups.md.',
    );
  }
}

function withDatabase<Result>(file: string, work: (database: Sqlite.Database) => Result): Result {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

function attachedKeysIn(file: string): string[] {
  return withDatabase(
    file,
    database =>
      database.prepare(`SELECT id FROM media WHERE ${IS_ATTACHED.text}`).pluck().all() as string[],
  );
}

/** Moves a finished file to its name, which therefore never holds half of one. */
async function putInPlace(draft: string, file: string): Promise<void> {
  await chmod(draft, OWNER_ONLY.file);
  await flush(draft);
  await rename(draft, file);
  await flush(path.dirname(file));
}

async function copyWhole(from: string, to: string): Promise<void> {
  await mkdir(path.dirname(to), { recursive: true, mode: OWNER_ONLY.folder });
  await copyFile(from, `${to}.partial`);
  await putInPlace(`${to}.partial`, to);
}

/** A photo never changes, so one that is there already is skipped. */
async function copyNewPhotos(
  from: DataFolder,
  to: DataFolder,
  keys: string[],
): Promise<{ copied: number; missing: string[] }> {
  const wanted = keys.filter(key =>
    PHOTO_SIZES.some(size => !existsSync(photoPath(to, key, size))),
  );
  const missing: string[] = [];
  for (const key of wanted) {
    const copies = PHOTO_SIZES.map(size =>
      copyWhole(photoPath(from, key, size), photoPath(to, key, size)),
    );
    await Promise.all(copies).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') {
        throw error;
      }
      missing.push(key);
    });
  }
  return { copied: wanted.length - missing.length, missing };
}

async function dropOtherPhotos(folder: DataFolder, keys: string[]): Promise<void> {
  const kept = new Set(keys.flatMap(key => PHOTO_SIZES.map(size => photoPath(folder, key, size))));
  for (const entry of await readdir(folder.media, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    if (entry.isFile() && !kept.has(file)) {
      await rm(file);
    }
  }
}

/** The lock on the folder is released with the process, however that ends. */
async function lockBackupFolder({ db }: Context, root: string): Promise<Sqlite.Database> {
  await mkdir(root, { recursive: true, mode: OWNER_ONLY.folder });
  const marker = path.join(root, MARKER);
  if (!existsSync(marker) && (await readdir(root)).length > 0) {
    throw new OperatorError(
      `${root} holds other files. Choose an empty folder, or an earlier backup.`,
    );
  }
  const { database } = dataFolderAt(root);
  // No user row is ever deleted, so any one of them tells whose backup this is.
  const someone =
    existsSync(database) &&
    withDatabase(
      database,
      earlier => earlier.prepare('SELECT id FROM users').pluck().get() as string | undefined,
    );
  if (someone && !(await db.exists(sql`FROM users WHERE id = ${someone}`))) {
    throw new OperatorError(
      `${root} holds the backup of another installation. Check DATA_DIR, or choose an empty folder.`,
    );
  }
  const lock = new Sqlite(marker, { timeout: 0 });
  try {
    return lock.exec('BEGIN EXCLUSIVE');
  } catch {
    throw new OperatorError(`Another backup into ${root} is running. Wait for it to finish.`);
  }
}

export interface BackupReport {
  photos: number;
  copied: number;
  /** Keys whose files the server itself has lost. */
  missing: string[];
}

/**
 * Syncs the copy as it grows. On a shared disk, the server's next commit would otherwise wait
 * behind one sync of the whole file.
 */
async function copyDatabase(from: string, to: string): Promise<void> {
  const live = new Sqlite(from, { fileMustExist: true });
  const copy = openSync(to, 'w', OWNER_ONLY.file);
  try {
    // Without an open snapshot, each of the server's writes would make the copy start over.
    live.exec('BEGIN; SELECT 1 FROM migrations');
    await live.backup(to, {
      progress() {
        fsyncSync(copy);
        return PAGES_PER_SYNC;
      },
    });
  } finally {
    closeSync(copy);
    live.close();
  }
}

async function takeSnapshot(context: Context, target: DataFolder): Promise<BackupReport> {
  const draft = `${target.database}.partial`;
  await Promise.all(
    ['', '-journal', '-wal', '-shm'].map(ending => rm(draft + ending, { force: true })),
  );
  await copyDatabase(context.folder.database, draft);
  // Unattached uploads are left out; a phone uploads again when its key is refused.
  withDatabase(draft, snapshot =>
    snapshot.exec(`PRAGMA journal_mode = DELETE; PRAGMA secure_delete = ON;
      DELETE FROM media WHERE NOT (${IS_ATTACHED.text})`),
  );
  const keys = attachedKeysIn(draft);
  const { copied, missing } = await copyNewPhotos(context.folder, target, keys);
  for (const key of missing) {
    if (!(await isStillAttached(context.db, key))) {
      // The photo was deleted after the snapshot, which is therefore out of step with the files.
      return takeSnapshot(context, target);
    }
  }
  // Until this rename the earlier backup is whole, and from it on the new one is.
  await putInPlace(draft, target.database);
  await dropOtherPhotos(target, keys);
  return { photos: keys.length, copied, missing };
}

/** Leaves the write lock free between transactions, for long enough that the server gets it. */
function givingWay(context: Context): Context {
  const { db } = context;
  return {
    ...context,
    db: { ...db, write: work => db.write(work).finally(() => sleep(GIVE_WAY_MS)) },
  };
}

export async function backUp(context: Context, root: string): Promise<BackupReport> {
  requireSqlite(context.settings);
  const lock = await lockBackupFolder(context, root);
  try {
    const target = dataFolderAt(root);
    await mkdir(target.media, { recursive: true, mode: OWNER_ONLY.folder });
    await eraseDeletedAccounts(givingWay(context));
    return await takeSnapshot(context, target);
  } finally {
    lock.close();
  }
}

/** Copies the database last, so that an interrupted restore cannot pass for a whole one. */
export async function restore(settings: Settings, root: string): Promise<void> {
  requireSqlite(settings);
  const [source, target] = [dataFolderAt(root), dataFolderAt(settings.dataDir)];
  if (!existsSync(path.join(root, MARKER)) || !existsSync(source.database)) {
    throw new OperatorError(
      `${root} is not a finished backup. Give the folder that "wlc backup" wrote.`,
    );
  }
  if (existsSync(settings.dataDir) && (await readdir(settings.dataDir)).length > 0) {
    throw new OperatorError(
      `${settings.dataDir} is not empty. Move it away, or set DATA_DIR to an empty folder.`,
    );
  }
  const isSound = await Promise.resolve(source.database)
    .then(file =>
      withDatabase(file, database => database.pragma('integrity_check', { simple: true }) === 'ok'),
    )
    .catch(() => false);
  if (!isSound) {
    throw new OperatorError(`${source.database} is damaged. Restore from another backup.`);
  }
  await createDataFolder(settings.dataDir);
  await copyNewPhotos(source, target, attachedKeysIn(source.database));
  await copyWhole(source.database, target.database);
}
