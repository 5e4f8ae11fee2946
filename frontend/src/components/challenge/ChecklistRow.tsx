import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@wlc/domain';
import { memo, type ReactElement } from 'react';
import type { MyEntry } from '../../services/challengeProgress.ts';
import { Touchable } from '../common/Touchable.tsx';
import { ActivityRow } from './ActivityRow.tsx';

interface Props {
  activity: Activity;
  /** The activity's latest entry for today. */
  entry: MyEntry | undefined;
  canLog: boolean;
}

/** One of today's activities, ticked once it is logged. */
export const ChecklistRow = memo(function ChecklistRow({
  activity,
  entry,
  canLog,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const { challengeId, id: activityId } = activity;
  const isDone = entry !== undefined && entry.status !== 'rejected';
  const row = (
    <ActivityRow
      activity={activity}
      entry={entry}
      icon={isDone ? 'check-circle' : 'circle-outline'}
      isLit={isDone}
    />
  );
  return canLog ? (
    <Touchable onPress={() => navigate('LogActivity', { challengeId, activityId })}>
      {row}
    </Touchable>
  ) : (
    row
  );
});
