import sharp from 'sharp';

/** Numbers from 0 to 1 that are the same for the same seed. */
export function seededRandom(seed: number) {
  let state = seed * 7919 + 1;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** A JPEG of coloured discs. Each seed gives a different picture. */
export function makePhoto(seed = 1, width = 320, height = 240): Promise<Buffer> {
  const random = seededRandom(seed);
  const colour = () => `hsl(${Math.floor(random() * 360)},70%,${Math.floor(25 + random() * 55)}%)`;
  const discs = Array.from(
    { length: 12 },
    () =>
      `<circle cx="${random() * width}" cy="${random() * height}" r="${(0.05 + random() / 5) * width}" fill="${colour()}"/>`,
  );
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="${colour()}"/>${discs.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
