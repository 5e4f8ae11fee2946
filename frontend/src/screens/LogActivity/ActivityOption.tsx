import type { Activity } from '@wlc/domain';
import { memo, type ReactElement } from 'react';
import { ActivityRow } from '../../components/challenge/ActivityRow.tsx';
import { Touchable } from '../../components/common/Touchable.tsx';
import type { Mark } from '../../services/standing.ts';

interface Props {
  activity: Activity;
  mark: Mark | undefined;
  isChosen: boolean;
  onChoose: (activityId: string) => void;
}

export const ActivityOption = memo(function ActivityOption({
  activity,
  mark,
  isChosen,
  onChoose,
}: Props): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={() => onChoose(activity.id)}>
      <ActivityRow
        activity={activity}
        mark={mark}
        icon={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        isLit={isChosen}
      />
    </Touchable>
  );
});
