import FastImage, { type Source } from '@d11/react-native-fast-image';
import { SERVER_URL } from '../../config/server';
import { currentSignIn } from '../../store/auth.ts';

export function authorisedSource(path: string, accessToken = currentSignIn()?.accessToken): Source {
  return { uri: `${SERVER_URL}${path}`, headers: { Authorization: `Bearer ${accessToken}` } };
}

export function prefetchImages(paths: string[]): void {
  FastImage.preload(paths.map(path => authorisedSource(path)));
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
}
