import { mediaUrl } from '@wlc/domain';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { IconButton } from '../common/Button.tsx';
import { RemoteImage } from './RemoteImage.tsx';

const WHOLE = { scale: 1, x: 0, y: 0 };
const BUTTON_SCALE = 2.5;
const MOST_SCALE = 5;

/** How far a gesture has moved since its last event. */
interface Movement {
  scaleChange?: number;
  changeX?: number;
  changeY?: number;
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
  const isZoomed = view.scale > 1;

  function adjust({ scaleChange = 1, changeX = 0, changeY = 0 }: Movement): void {
    setView(before => {
      const scale = within(before.scale * scaleChange, 1, MOST_SCALE);
      const slackX = (frame.current.width * (scale - 1)) / 2;
      const slackY = (frame.current.height * (scale - 1)) / 2;
      return {
        scale,
        x: within(before.x + changeX, -slackX, slackX),
        y: within(before.y + changeY, -slackY, slackY),
      };
    });
  }
  const gestures = useSimultaneousGestures(
    usePinchGesture({ testID: 'pinch', onUpdate: adjust }),
    usePanGesture({
      testID: 'drag',
      // One finger on the whole photo is left to the navigator's swipe back.
      minPointers: isZoomed ? 1 : 2,
      minDistance: 1,
      averageTouches: true,
      onUpdate: adjust,
    }),
  );

  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    // A root of its own, because on Android the navigator's does not reach into a Modal.
    <GestureHandlerRootView
      style={styles.frame}
      onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}
    >
      <GestureDetector gesture={gestures}>
        <View style={StyleSheet.absoluteFill}>
          <RemoteImage
            path={mediaUrl(photoKey)}
            fit="contain"
            label={label}
            onLoad={onLoad}
            style={[StyleSheet.absoluteFill, { transform }]}
          />
        </View>
      </GestureDetector>
      <IconButton
        filled
        repeatable
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => setView(isZoomed ? WHOLE : { ...WHOLE, scale: BUTTON_SCALE })}
        style={styles.zoom}
      />
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackdrop },
  zoom: { position: 'absolute', right: SPACE.md, bottom: SPACE.xxxl },
}));
