import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PHOTO } from '@wlc/domain';
import pLimit from 'p-limit';
import type { SharpOptions } from 'sharp';

// A large progressive JPEG takes 100 MB to decode, and glibc keeps that much for every thread that
// has ever done it. A process of its own gives the memory back. The app never sends such a photo.

const SHRINK = `
  const [sharpPath, file, options, edge] = JSON.parse(process.argv[1]);
  require(sharpPath)(file, options).resize(edge, edge, { fit: 'inside' }).png({ compressionLevel: 0 }).pipe(process.stdout);`;

const oneAtATime = pLimit(1);

/** Resolves to a PNG of the stored size. */
export async function shrinkInOwnProcess(file: string, options: SharpOptions): Promise<Buffer> {
  const job = JSON.stringify([require.resolve('sharp'), file, options, PHOTO.longEdge]);
  const { stdout } = await oneAtATime(() =>
    promisify(execFile)(process.execPath, ['-e', SHRINK, job], {
      encoding: 'buffer',
      maxBuffer: Infinity,
    }),
  );
  return stdout;
}
