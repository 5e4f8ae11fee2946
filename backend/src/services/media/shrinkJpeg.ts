// The program that heavyDecoding.ts runs: it writes a JPEG to standard output as a smaller PNG.
import sharp from 'sharp';
import { UNREADABLE_EXIT_CODE, type ShrinkJob } from './shrinkJob.ts';

const { file, reading, longEdge } = JSON.parse(process.argv[2] ?? '') as ShrinkJob;

sharp(file, reading)
  .resize(longEdge, longEdge, { fit: 'inside' })
  .png({ compressionLevel: 0 })
  .toBuffer()
  .then(
    png => process.stdout.write(png),
    () => (process.exitCode = UNREADABLE_EXIT_CODE),
  );
