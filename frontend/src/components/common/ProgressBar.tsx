import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DONE_GRADIENT } from '../../theme/colors.ts';
import { RADIUS } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { Gradient } from './Gradient.tsx';

export function ProgressBar({
  value,
  of,
  label,
  isConfirmed = true,
}: {
  value: number;
  of: number;
  label: string;
  /** False while some of `value` still waits for a yes, so that a full bar is not yet green. */
  isConfirmed?: boolean;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.min(100, Math.floor((value * 100) / of));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%` }]}>
        <Gradient stops={percent === 100 && isConfirmed ? DONE_GRADIENT : undefined} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    backgroundColor: colors.neutralTint,
  },
}));
