import type { Activity } from '@wlc/domain';
import { memo, type ReactElement } from 'react';
import { ActivityRow } from '../../components/challenge/ActivityRow.tsx';
import { Touchable } from '../../components/common/Touchable.tsx';
import type { MyEntry } from '../../services/challengeProgress.ts';

interface Props {
  activity: Activity;
  entry: MyEntry | undefined;
  isChosen: boolean;
  onChoose: (activityId: string) => void;
}

export const ActivityOption = memo(function ActivityOption({
  activity,
  entry,
  isChosen,
  onChoose,
}: Props): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={() => onChoose(activity.id)}>
      <ActivityRow
        activity={activity}
        entry={entry}
        icon={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        isLit={isChosen}
      />
    </Touchable>
  );
});
