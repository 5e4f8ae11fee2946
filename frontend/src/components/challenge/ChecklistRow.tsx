import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@wlc/domain';
import { memo, type ReactElement } from 'react';
import type { Mark } from '../../services/standing.ts';
import { Touchable } from '../common/Touchable.tsx';
import { ActivityRow } from './ActivityRow.tsx';

interface Props {
  activity: Activity;
  /** Its latest entry for today. */
  mark: Mark | undefined;
  canLog: boolean;
}

/** One of today's activities, ticked once it is logged. */
export const ChecklistRow = memo(function ChecklistRow({
  activity,
  mark,
  canLog,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const { challengeId, id: activityId } = activity;
  const isDone = mark !== undefined && mark.status !== 'rejected';
  const row = (
    <ActivityRow
      activity={activity}
      mark={mark}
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
