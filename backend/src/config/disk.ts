import { randomBytes } from 'node:crypto';
import { rm, stat, statfs, writeFile } from 'node:fs/promises';
import { Refusal } from '@wlc/domain';
import { OWNER_ONLY, type DataFolder } from './dataFolder.ts';
import { codeOf, describeError, type Log } from './log.ts';

const MB = 1024 * 1024;

// Free space that only signing in, logging, reviewing and deleting may use.
const RESERVE = { bytes: 200 * MB, share: 0.1 };
// Space that a file holds for those same things, in case something else takes all that is free.
const BALLAST = { bytes: 32 * MB, share: 0.05 };
const BALLAST_CHUNK_BYTES = 64 * 1024;
const CHECK_EVERY_MS = 60_000;

// No room on the disk, in a quota, or under a limit on a file's size.
const OUT_OF_SPACE =
  /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|FSYNC|TRUNCATE|SHMSIZE)|ER_DISK_FULL|ER_RECORD_FILE_FULL)$/;

export function isOutOfSpace(error: unknown): boolean {
  return OUT_OF_SPACE.test(String(codeOf(error)));
}

/** Random, because a file system that compresses would keep no room for zeros. */
function* ballastChunks(bytes: number): Generator<Buffer> {
  for (let written = 0; written < bytes; written += BALLAST_CHUNK_BYTES) {
    yield randomBytes(BALLAST_CHUNK_BYTES);
  }
}

/** The room on the data folder's disk. */
export class Disk {
  private isInReserve = false;
  /** Writes that failed together share one drop of the ballast, and so are all run again. */
  private dropping: Promise<boolean> | undefined;

  constructor(
    private readonly folder: DataFolder,
    private readonly log: Log,
  ) {}

  /** Refuses once the free space is down to the reserve. */
  async requireRoom(): Promise<void> {
    const { free, reserve } = await this.measure();
    if (free < reserve) {
      throw new Refusal('unavailable', 'The server has no room for this right now.');
    }
  }

  /** Runs `write`, and runs it again if it met a full disk and the ballast was there to give up. */
  async makingRoom<Result>(write: () => Promise<Result>): Promise<Result> {
    try {
      return await write();
    } catch (error) {
      if (isOutOfSpace(error) && (await (this.dropping ??= this.dropBallast()))) {
        return write();
      }
      throw error;
    }
  }

  /** Puts the ballast in place, now and whenever there is room for it again. */
  keepBallast(): { stop(): Promise<void> } {
    let latest = Promise.resolve();
    const check = (): void => {
      latest = latest
        .then(() => this.layBallast())
        .catch((error: unknown) => void this.log.warn('no ballast', describeError(error)));
    };
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    return {
      stop() {
        clearInterval(timer);
        return latest;
      },
    };
  }

  private async dropBallast(): Promise<boolean> {
    try {
      await rm(this.folder.ballast);
      this.log.error('The disk is full, and its ballast file has been given up. Free some space.');
      return true;
    } catch {
      return false;
    } finally {
      this.dropping = undefined;
    }
  }

  private async layBallast(): Promise<void> {
    const { free, reserve, ballast } = await this.measure();
    const { size } = await stat(this.folder.ballast).catch(() => ({ size: 0 }));
    if (size < ballast && free > reserve + ballast) {
      await writeFile(this.folder.ballast, ballastChunks(ballast), { mode: OWNER_ONLY.file });
    }
  }

  private async measure(): Promise<{ free: number; reserve: number; ballast: number }> {
    const { bavail, blocks, bsize } = await statfs(this.folder.media);
    const sizeOf = ({ bytes, share }: typeof RESERVE): number =>
      Math.min(bytes, blocks * bsize * share);
    const [free, reserve] = [bavail * bsize, sizeOf(RESERVE)];
    if (free < reserve && !this.isInReserve) {
      this.log.warn('The disk is down to its reserve: photos, posts and chat are refused.');
    }
    this.isInReserve = free < reserve;
    return { free, reserve, ballast: sizeOf(BALLAST) };
  }
}
