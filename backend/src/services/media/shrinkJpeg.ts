// The program that heavyDecoding.ts runs: it writes a JPEG to standard output at the stored size.
import sharp from 'sharp';
import { UNREADABLE_EXIT_CODE, type ShrinkJob } from './shrinkJob.ts';

const { file, reading, writing, longEdge } = JSON.parse(process.argv[2] ?? '') as ShrinkJob;

sharp(file, reading)
  .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
  .jpeg(writing)
  .toBuffer()
  .then(
    jpeg => process.stdout.write(jpeg),
    () => (process.exitCode = UNREADABLE_EXIT_CODE),
  );
