import { useNavigation } from '@react-navigation/native';
import type { Activity, Challenge } from '@wlc/domain';
import { memo, type ReactElement } from 'react';
import { askToWithdraw } from '../../hooks/useEntries.ts';
import type { MyEntry } from '../../services/challengeProgress.ts';
import { IconButton } from '../common/Button.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { ActivityRow } from './ActivityRow.tsx';

interface Props {
  challenge: Challenge;
  activity: Activity;
  /** The activity's latest entry for today. */
  entry: MyEntry | undefined;
  canLog: boolean;
}

/** One of today's activities, ticked once it is logged. */
export const ChecklistRow = memo(function ChecklistRow({
  challenge,
  activity,
  entry,
  canLog,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const { challengeId, id: activityId } = activity;
  const isDone = entry !== undefined && entry.status !== 'rejected' && !entry.isWithdrawing;
  const row = (
    <ActivityRow
      activity={activity}
      entry={entry}
      icon={isDone ? 'check-circle' : 'circle-outline'}
      isLit={isDone}
    />
  );
  return canLog ? (
    <Row gap="none">
      <Column grow>
        <Touchable onPress={() => navigate('LogActivity', { challengeId, activityId })}>
          {row}
        </Touchable>
      </Column>
      {isDone && (
        <IconButton
          icon="undo-variant"
          color="secondary"
          label={`Withdraw ${activity.name}`}
          onPress={() => askToWithdraw(challenge, entry)}
        />
      )}
    </Row>
  ) : (
    row
  );
});
