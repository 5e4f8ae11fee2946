import { percentOf, type Challenge } from '@wlc/domain';
import type { ReactElement } from 'react';
import { formatNumber } from '../../wording/numbers.ts';
import { Column, Row } from '../common/Layout.tsx';
import { ProgressBar } from '../common/ProgressBar.tsx';
import { Text } from '../common/Text.tsx';

export function scoreInWords({ me, possiblePoints }: Challenge): string {
  return `${formatNumber(me?.score ?? 0)} of ${formatNumber(possiblePoints)} points`;
}

export function ScoreBar({ challenge }: { challenge: Challenge }): ReactElement {
  const score = challenge.me?.score ?? 0;
  return (
    <Column gap="xs">
      <ProgressBar label="Points earned" value={score} of={challenge.possiblePoints} />
      <Row>
        <Text variant="caption" grow>
          {scoreInWords(challenge)}
        </Text>
        <Text variant="chip" color="accent">
          {percentOf(score, challenge.possiblePoints)}%
        </Text>
      </Row>
    </Column>
  );
}
