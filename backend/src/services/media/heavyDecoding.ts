import { execFile, type ExecFileException } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { PHOTO, Refusal } from '@wlc/domain';
import { clientLeft } from '../../rateLimits/fairQueue.ts';
import { UNREADABLE_EXIT_CODE, type ShrinkJob } from './shrinkJob.ts';

// A large progressive JPEG takes 100 MB to decode, and glibc keeps that much for every thread that
// has ever done it. A process of its own gives the memory back. The app never sends such a photo.

const TIME_LIMIT_MS = 20_000;
const TOO_SLOW = 'That photo takes too long to read. Please send a smaller one.';

// The build puts the program beside the server's bundle. From source, tsx runs it.
const PROGRAM = __filename.endsWith('.ts')
  ? ['--require', 'tsx/cjs', 'shrinkJpeg.ts']
  : ['shrinkJpeg.js'];

function refuseOrRethrow(error: ExecFileException): never {
  if (error.name === 'AbortError') {
    throw clientLeft();
  }
  if (error.killed) {
    throw new Refusal('too_large', TOO_SLOW);
  }
  throw error.code === UNREADABLE_EXIT_CODE ? new Refusal('not_a_jpeg') : error;
}

/** Resolves to a JPEG of the stored size. The process is stopped if the client has `left`. */
export async function shrinkInOwnProcess(
  file: string,
  formats: Pick<ShrinkJob, 'reading' | 'writing'>,
  { left, timeLimitMs = TIME_LIMIT_MS }: { left?: AbortSignal; timeLimitMs?: number } = {},
): Promise<Buffer> {
  const job: ShrinkJob = { file: path.resolve(file), ...formats, longEdge: PHOTO.longEdge };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...PROGRAM, JSON.stringify(job)],
    {
      cwd: __dirname,
      encoding: 'buffer',
      maxBuffer: Infinity,
      timeout: timeLimitMs,
      signal: left,
      killSignal: 'SIGKILL',
    },
  ).catch(refuseOrRethrow);
  return stdout;
}
