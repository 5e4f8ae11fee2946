import { mediaUrl } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { Image, Modal, StyleSheet, View, type ImageStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChosenPhoto } from '../../services/photos/types.ts';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { IconButton } from '../common/Button.tsx';
import { DoubleTapShield } from '../common/DoubleTapShield.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { RemoteImage } from './RemoteImage.tsx';
import { ZoomablePhoto } from './ZoomablePhoto.tsx';

export const TILE_SIZE = 100;

interface Props {
  photo: ChosenPhoto;
  label: string;
  size?: Pick<ImageStyle, 'width' | 'height' | 'flex'>;
  onLoad?: () => void;
}

/** A photo that is on the server opens full size on a tap. */
export function Thumbnail({
  photo,
  label,
  size = { width: TILE_SIZE, height: TILE_SIZE },
  onLoad,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  if ('uri' in photo) {
    return <Image source={photo} accessibilityLabel={label} style={[styles.tile, size]} />;
  }
  return (
    <View style={size}>
      <Touchable
        aria-label={`Open ${label.toLowerCase()}`}
        onPress={() => setOpen(true)}
        style={StyleSheet.absoluteFill}
      >
        <RemoteImage
          path={mediaUrl(photo.key)}
          thumb
          label=""
          onLoad={onLoad}
          style={[StyleSheet.absoluteFill, styles.tile]}
        />
      </Touchable>
      {isOpen && (
        <Modal statusBarTranslucent aria-label={label} onRequestClose={() => setOpen(false)}>
          <View style={styles.viewer}>
            <ZoomablePhoto photoKey={photo.key} label={label} />
            <IconButton
              filled
              icon="close"
              label="Close"
              onPress={() => setOpen(false)}
              style={[styles.close, { top: top + SPACE.md }]}
            />
          </View>
          <DoubleTapShield />
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.control },
  viewer: { flex: 1 },
  close: { position: 'absolute', right: SPACE.md },
});
