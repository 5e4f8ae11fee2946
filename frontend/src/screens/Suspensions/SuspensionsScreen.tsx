import type { SuspendedPerson } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Byline } from '../../components/posts/Byline.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { liftSuspension, useSuspensions } from '../../hooks/useModeration.ts';
import { formatMoment } from '../../wording/dates.ts';

function SuspensionCard({ person }: { person: SuspendedPerson }): ReactElement {
  const { perform, isBusy } = useAction();
  return (
    <Card>
      <Byline person={person} detail={`Suspended ${formatMoment(person.suspendedAt)}`} />
      <Text>{person.reason}</Text>
      <Button
        kind="plain"
        label="Lift suspension"
        busy={isBusy}
        onPress={() => liftSuspension(person, perform)}
      />
    </Card>
  );
}

export function SuspensionsScreen(): ReactElement {
  return (
    <Screen title="Suspended members">
      <PagedList
        pages={useSuspensions()}
        keyOf={({ id }) => id}
        render={person => <SuspensionCard person={person} />}
        empty={
          <EmptyState
            icon="account-lock-outline"
            title="Nobody is suspended"
            line="A member is suspended from their profile."
          />
        }
      />
    </Screen>
  );
}
