import type { Person } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Byline } from '../../components/posts/Byline.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { unblock, useBlockedPeople } from '../../hooks/useBlocks.ts';
import { nameOf } from '../../wording/people.ts';

function BlockedCard({ person }: { person: Person }): ReactElement {
  const { perform, isBusy } = useAction();
  return (
    <Card>
      <Byline person={person}>
        <Button
          kind="quiet"
          label="Unblock"
          aria-label={`Unblock ${nameOf(person)}`}
          busy={isBusy}
          onPress={() => unblock(person, perform)}
        />
      </Byline>
    </Card>
  );
}

export function BlockedScreen(): ReactElement {
  return (
    <Screen title="Blocked members">
      <PagedList
        pages={useBlockedPeople()}
        keyOf={({ id }) => id}
        render={person => <BlockedCard person={person} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="Nobody is blocked"
            line="To stop seeing someone’s posts, comments and messages, block them from their profile."
          />
        }
      />
    </Screen>
  );
}
