import ImageResizer from '@bam.tech/react-native-image-resizer';
import { PHOTO } from '@wlc/domain';
import type { LocalPhoto } from './types.ts';

const NO_ROTATION = 0;
const KEEP_METADATA = false;

export function resizePhoto({ uri }: LocalPhoto): Promise<LocalPhoto & { size: number }> {
  const { longEdge, quality } = PHOTO;
  return ImageResizer.createResizedImage(
    uri,
    longEdge,
    longEdge,
    'JPEG',
    quality,
    NO_ROTATION,
    null,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
}
