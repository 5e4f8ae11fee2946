import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE, type Space } from '../../theme/scales.ts';

interface Props extends ViewProps {
  gap?: Space | 'none';
  /** Takes the space that is left. */
  grow?: boolean;
}

export function Column({
  gap = 'md',
  grow,
  centred,
  style,
  ...props
}: Props & { centred?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        gap !== 'none' && { gap: SPACE[gap] },
        grow && styles.grow,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  top,
  style,
  ...props
}: Props & { wrap?: boolean; top?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      centred={!top}
      style={[styles.row, top && styles.top, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  centred: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
});
