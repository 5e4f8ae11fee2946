import { levelOf, POINTS_PER_LEVEL, pointsIntoLevel } from '@wlc/domain';
import type { ReactElement } from 'react';
import { countOf } from '../../wording/numbers.ts';
import { Column } from '../common/Layout.tsx';
import { ProgressBar } from '../common/ProgressBar.tsx';
import { Text } from '../common/Text.tsx';

export function LevelBar({ points }: { points: number }): ReactElement {
  const earned = pointsIntoLevel(points);
  return (
    <Column gap="xs">
      <ProgressBar label="Progress to the next level" value={earned} of={POINTS_PER_LEVEL} />
      <Text variant="caption">
        {countOf(POINTS_PER_LEVEL - earned, 'point')} to level {levelOf(points) + 1}
      </Text>
    </Column>
  );
}
