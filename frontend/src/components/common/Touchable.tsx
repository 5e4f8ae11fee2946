import { useId, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { registerTap } from '../../store/lastTap.ts';
import { TOUCH_TARGET } from '../../theme/scales.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  /** Quick taps are each meant, as on "+1 cup". Otherwise a double tap counts once. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Large enough for a thumb, and dims while pressed. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  repeatable,
  ...props
}: TouchableProps): ReactElement {
  const controlId = useId();
  function press({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): void {
    if (repeatable || registerTap({ controlId, point: x || y ? { x, y } : undefined })) {
      void onPress();
    }
  }
  return (
    <Pressable
      {...props}
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
