import type { Activity } from '@wlc/domain';
import type { ReactElement } from 'react';
import type { MyEntry } from '../../services/challengeProgress.ts';
import { countOf } from '../../wording/numbers.ts';
import { Icon, type IconName } from '../common/Icon.tsx';
import { Row } from '../common/Layout.tsx';
import { Text } from '../common/Text.tsx';
import { WithEntryPill } from './WithEntryPill.tsx';

interface Props {
  activity: Activity;
  /** The activity's entry for the day shown. */
  entry: MyEntry | undefined;
  icon: IconName;
  isLit: boolean;
}

export function ActivityRow({ activity, entry, icon, isLit }: Props): ReactElement {
  const { name, points, frequency, proofRequired } = activity;
  return (
    <Row gap="md">
      <Icon name={icon} size="tab" color={isLit ? 'accent' : 'outline'} />
      <WithEntryPill entry={entry}>
        <Text variant="label">{name}</Text>
        <Row gap="xs" wrap>
          <Text variant="caption">
            {countOf(points, 'point')} · {frequency}
            {proofRequired && ' · photo'}
          </Text>
          {proofRequired && <Icon name="camera-outline" size="chip" />}
        </Row>
      </WithEntryPill>
    </Row>
  );
}
