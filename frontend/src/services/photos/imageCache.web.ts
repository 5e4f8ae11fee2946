import { bodyOf, transmitSignedIn } from '../api/client.ts';

const MOST_KEPT = 400;

// An <img> cannot send the token, so photos are fetched. Least recently used first.
const images = new Map<string, Promise<Blob>>();

async function fetchImage(path: string): Promise<Blob> {
  return bodyOf(
    await transmitSignedIn({ url: path, responseType: 'blob', timeout: 60_000 }),
  ) as Blob;
}

export function loadImage(path: string): Promise<Blob> {
  const image = images.get(path) ?? fetchImage(path);
  images.delete(path);
  images.set(path, image);
  image.catch(() => images.delete(path));
  if (images.size > MOST_KEPT) {
    images.delete(images.keys().next().value ?? '');
  }
  return image;
}

export function prefetchImages(paths: string[]): void {
  paths.forEach(path => void loadImage(path));
}

export async function clearImageCache(): Promise<void> {
  images.clear();
}
