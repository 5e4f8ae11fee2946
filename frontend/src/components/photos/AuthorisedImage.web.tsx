import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { loadImage } from '../../services/photos/imageCache.web.ts';
import type { AuthorisedImageProps } from './AuthorisedImage.tsx';

export function AuthorisedImage({
  path,
  fit,
  onLoad,
  onError,
}: AuthorisedImageProps): ReactElement | null {
  const [address, setAddress] = useState<string | null>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const made = loadImage(path).then(blob => URL.createObjectURL(blob));
    made.then(setAddress, () => fail());
    return () => void made.then(URL.revokeObjectURL, () => undefined);
  }, [path]);

  return address === null ? null : (
    <img
      src={address}
      alt=""
      draggable={false}
      onLoad={onLoad}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
