import type { LocalPhoto } from './types.ts';

export async function blobOf({ uri }: LocalPhoto): Promise<Blob> {
  return (await fetch(uri)).blob();
}
