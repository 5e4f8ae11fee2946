import type { Sharp } from 'sharp';

const SIDE = 32;
// JPEG's own grey, which it keeps far more faithfully than colour.
const LUMA: [number, number, number] = [0.299, 0.587, 0.114];

// Re-compressing or resizing moves every cell a little, and a sticker or caption moves a few a
// lot. A second photo of the same thing moves every edge, or the light.
const NOISE_PER_CELL = 8;
const MOST_CHANGED_CELLS = 10;
const MOST_MEAN_CHANGE = 2.5;

/** The picture as 32 x 32 greys. */
export async function fingerprintOf(picture: Sharp): Promise<string> {
  const greys = await picture
    .resize(SIDE, SIDE, { fit: 'fill' })
    .recomb([LUMA, LUMA, LUMA])
    .extractChannel(0)
    .raw()
    .toBuffer();
  return greys.toString('base64');
}

export function isSamePicture(first: string, second: string): boolean {
  const others = Buffer.from(second, 'base64');
  const changes = Buffer.from(first, 'base64').map((grey, at) =>
    Math.abs(grey - (others[at] ?? 0)),
  );
  return (
    changes.reduce((sum, change) => sum + change, 0) <= MOST_MEAN_CHANGE * changes.length &&
    changes.filter(change => change > NOISE_PER_CELL).length <= MOST_CHANGED_CELLS
  );
}
