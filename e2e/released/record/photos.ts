import type { Client } from '../../../backend/src/testing/client.ts';
import { makePhoto } from '../../../backend/src/testing/photos.ts';

let drawn = 0;

/** About a kilobyte, and different each time. */
export const tinyPhoto = () => makePhoto((drawn += 1), 64, 48);

export const uploadTiny = async (owner: Client) => owner.upload(await tinyPhoto());
