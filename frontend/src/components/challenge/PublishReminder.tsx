import { useNavigation } from '@react-navigation/native';
import type { CalendarMonth } from '@wlc/domain';
import type { ReactElement } from 'react';
import { formatMonth } from '../../wording/dates.ts';
import { Notice } from '../common/Notice.tsx';

export function PublishReminder({ month }: { month: CalendarMonth }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Notice
      tone="warning"
      icon="calendar-alert-outline"
      text={`${formatMonth(month)} has no challenge yet.`}
      action={{
        label: 'Publish',
        onPress: () => navigate('ChallengeEditor', { visibility: 'public', month }),
      }}
    />
  );
}
