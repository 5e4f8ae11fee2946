import type { ReactElement } from 'react';
import { Avatar } from '../../components/common/Avatar.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Pill } from '../../components/common/Pill.tsx';
import { Text } from '../../components/common/Text.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { countOf } from '../../wording/numbers.ts';
import { nameOf } from '../../wording/people.ts';

export function Greeting(): ReactElement {
  const account = useAccount();
  return (
    <Card>
      <Row gap="md">
        <Avatar person={account} size={48} />
        <Column gap="none" grow>
          <Text variant="cardTitle" numberOfLines={2}>
            Hello, {nameOf(account)}
          </Text>
          <Text variant="caption">{countOf(account.points, 'point')} so far</Text>
        </Column>
        <Pill tone="info" icon="star-four-points" label={`Level ${account.level}`} />
      </Row>
    </Card>
  );
}
