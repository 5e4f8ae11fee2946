import { useNavigation } from '@react-navigation/native';
import { monthOf, shiftMonth, type CalendarMonth } from '@wlc/domain';
import type { ReactElement } from 'react';
import { PictureCard } from '../../components/challenge/PictureCard.tsx';
import { IconButton } from '../../components/common/Button.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Text } from '../../components/common/Text.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useMonthlyChallenges } from '../../hooks/useChallenges.ts';
import { useToday } from '../../hooks/useToday.ts';
import { formatMonth } from '../../wording/dates.ts';

export function MonthlyList({
  month,
  onMonth,
}: {
  month: CalendarMonth;
  onMonth: (month: CalendarMonth) => void;
}): ReactElement {
  const { navigate } = useNavigation();
  const isPast = month < monthOf(useToday());
  const canPublish = useAccount().role === 'moderator' && !isPast;
  const action = canPublish
    ? {
        label: 'Publish one',
        onPress: () => navigate('ChallengeEditor', { visibility: 'public', month }),
      }
    : { label: 'Start a private one', onPress: () => navigate('ChallengeEditor') };
  return (
    <PagedList
      skeleton="pictures"
      pages={useMonthlyChallenges(month)}
      keyOf={({ id }) => id}
      render={challenge => <PictureCard challenge={challenge} />}
      header={
        <Row>
          <IconButton
            repeatable
            icon="chevron-left"
            label="Previous month"
            onPress={() => onMonth(shiftMonth(month, -1))}
          />
          <Text role="heading" variant="section" centred grow>
            {formatMonth(month)}
          </Text>
          <IconButton
            repeatable
            icon="chevron-right"
            label="Next month"
            onPress={() => onMonth(shiftMonth(month, 1))}
          />
        </Row>
      }
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title="No public challenge"
          line={
            isPast ? 'None was held that month.' : 'None has been published for this month yet.'
          }
          action={action}
        />
      }
    />
  );
}
