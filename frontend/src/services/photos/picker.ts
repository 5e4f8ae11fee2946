import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { DeviceFault } from '../failures.ts';
import type { PhotoSource, Picked } from './types.ts';

export async function launchPicker(source: PhotoSource, limit: number): Promise<Picked> {
  const { errorCode, assets = [] } = await (source === 'camera'
    ? launchCamera({ mediaType: 'photo' })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }));
  if (errorCode === 'permission') {
    return 'denied';
  }
  if (errorCode) {
    throw new DeviceFault(
      errorCode === 'camera_unavailable'
        ? 'No camera is available. Choose a photo from the gallery.'
        : 'The photo could not be opened. Please try again.',
    );
  }
  return assets.flatMap(({ uri }) => (uri ? [{ uri }] : []));
}
