import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_REACH, useLastTap } from '../../store/lastTap.ts';

/**
 * Covers the place of the last tap for a moment, so that a second tap cannot land on whatever has
 * replaced its target. It goes last in the app's root and in each modal.
 */
export function DoubleTapShield(): ReactElement | null {
  const point = useLastTap(state => state.tap?.point);
  return point ? (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.shield, { left: point.x - DOUBLE_TAP_REACH, top: point.y - DOUBLE_TAP_REACH }]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
    userSelect: 'none',
  },
});
