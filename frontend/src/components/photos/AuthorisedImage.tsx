import FastImage from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFreshAccessToken } from '../../hooks/useAccount.ts';
import { authorisedSource } from '../../services/photos/imageCache.ts';

export interface AuthorisedImageProps {
  path: string;
  fit: 'cover' | 'contain';
  onLoad: () => void;
  onError: () => void;
}

/** Android's own Image can drop headers. This one sees no 401, so a failure prompts a refresh. */
export function AuthorisedImage({
  path,
  fit,
  onLoad,
  onError,
}: AuthorisedImageProps): ReactElement {
  const { accessToken, renewIfStale } = useFreshAccessToken();
  return (
    <FastImage
      source={authorisedSource(path, accessToken)}
      resizeMode={fit}
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
      onError={() => {
        onError();
        renewIfStale();
      }}
    />
  );
}
