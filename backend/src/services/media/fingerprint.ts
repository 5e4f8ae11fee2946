import type { Sharp } from 'sharp';

const SIDE = 32;

/** The picture as 32 x 32 greys, which re-compressing or resizing barely moves. */
export async function fingerprintOf(picture: Sharp): Promise<string> {
  const greys = await picture.resize(SIDE, SIDE, { fit: 'fill' }).greyscale().raw().toBuffer();
  return greys.toString('base64');
}

export function isSamePicture(first: string, second: string): boolean {
  const others = Buffer.from(second, 'base64');
  return Buffer.from(first, 'base64').every((grey, at) => Math.abs(grey - (others[at] ?? 0)) <= 4);
}
