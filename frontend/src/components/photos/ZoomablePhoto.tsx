import { mediaUrl } from '@wlc/domain';
import { useRef, useState, type ReactElement } from 'react';
import { PanResponder, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { IconButton } from '../common/Button.tsx';
import { RemoteImage } from './RemoteImage.tsx';

const WHOLE = { scale: 1, x: 0, y: 0 };
const BUTTON_SCALE = 2.5;
const MOST_SCALE = 5;

function fingerSpread({ nativeEvent: { touches } }: GestureResponderEvent): number | undefined {
  const [first, second] = touches;
  return first && second && Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
}

function within(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** Pinch or use the button to zoom, and drag to look around. */
export function ZoomablePhoto({
  photoKey,
  label,
  onLoad,
}: {
  photoKey: string;
  label: string;
  onLoad?: () => void;
}): ReactElement {
  const styles = useStyles();
  const [view, setView] = useState(WHOLE);
  const frame = useRef({ width: 0, height: 0 });
  const last = useRef<{ dx: number; dy: number; spread?: number }>({ dx: 0, dy: 0 });
  const [gestures] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderGrant: () => (last.current = { dx: 0, dy: 0 }),
      onPanResponderMove(event, { dx, dy }) {
        const before = last.current;
        const spread = fingerSpread(event);
        last.current = { dx, dy, spread };
        setView(({ scale: earlier, x, y }) => {
          const scale = within(
            spread && before.spread ? (earlier * spread) / before.spread : earlier,
            1,
            MOST_SCALE,
          );
          const slackX = (frame.current.width * (scale - 1)) / 2;
          const slackY = (frame.current.height * (scale - 1)) / 2;
          return {
            scale,
            x: within(x + dx - before.dx, -slackX, slackX),
            y: within(y + dy - before.dy, -slackY, slackY),
          };
        });
      },
    }),
  );
  const isZoomed = view.scale > 1;
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}>
      <View style={StyleSheet.absoluteFill} {...gestures.panHandlers}>
        <RemoteImage
          path={mediaUrl(photoKey)}
          fit="contain"
          label={label}
          onLoad={onLoad}
          style={[StyleSheet.absoluteFill, { transform }]}
        />
      </View>
      <IconButton
        filled
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => setView(isZoomed ? WHOLE : { ...WHOLE, scale: BUTTON_SCALE })}
        style={styles.zoom}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackdrop },
  zoom: { position: 'absolute', right: SPACE.md, bottom: SPACE.xxxl },
}));
