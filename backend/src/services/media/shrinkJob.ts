import type { JpegOptions, SharpOptions } from 'sharp';

/** What the `shrinkJpeg` program takes, as JSON in its one argument. */
export interface ShrinkJob {
  file: string;
  reading: SharpOptions;
  writing: JpegOptions;
  longEdge: number;
}

/** The exit code that blames the photo, not the program. Node gives it no meaning of its own. */
export const UNREADABLE_EXIT_CODE = 65;
