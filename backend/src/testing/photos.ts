import { drawMeal } from '../demo/pictures.ts';

/** A small JPEG. Each seed gives a different picture. */
export function makePhoto(seed = 1, width = 320, height = 240): Promise<Buffer> {
  return drawMeal(seed, width, height);
}
