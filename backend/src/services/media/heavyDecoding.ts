import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PHOTO } from '@wlc/domain';
import pLimit from 'p-limit';
import type { SharpOptions } from 'sharp';

// A large progressive JPEG takes 100 MB to decode, and glibc keeps that much for every thread that
// has ever done it. A process of its own gives the memory back. The app never sends such a photo.

const SHRINK_STANDARD_INPUT = `
  const [sharpPath, options, edge] = JSON.parse(process.argv[1]);
  process.stdin.pipe(require(sharpPath)(options).resize(edge, edge, { fit: 'inside' }).png({ compressionLevel: 0 })).pipe(process.stdout);`;

const oneAtATime = pLimit(1);

/** Resolves to a PNG of the stored size. */
export function shrinkInOwnProcess(jpeg: Buffer, options: SharpOptions): Promise<Buffer> {
  const job = JSON.stringify([require.resolve('sharp'), options, PHOTO.longEdge]);
  return oneAtATime(async () => {
    const shrinking = promisify(execFile)(process.execPath, ['-e', SHRINK_STANDARD_INPUT, job], {
      encoding: 'buffer',
      maxBuffer: Infinity,
    });
    // If it stops reading, its exit code tells why.
    shrinking.child.stdin?.on('error', () => undefined).end(jpeg);
    return (await shrinking).stdout;
  });
}
