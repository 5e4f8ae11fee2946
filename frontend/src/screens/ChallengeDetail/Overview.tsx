import { useNavigation } from '@react-navigation/native';
import { percentOf, PRIVATE_CHALLENGE_SEATS } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { STATUS_PILLS, timeLeft } from '../../components/challenge/Pills.tsx';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Icon } from '../../components/common/Icon.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { PersonName } from '../../components/common/PersonName.tsx';
import { Pill } from '../../components/common/Pill.tsx';
import { Fact } from '../../components/common/Rows.tsx';
import { Text } from '../../components/common/Text.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { isOnlyHosting, type ChallengeProgress } from '../../services/challengeProgress.ts';
import { formatSpan } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';

export function Overview({
  progress: { challenge, status, today },
}: {
  progress: ChallengeProgress;
}): ReactElement {
  const { navigate } = useNavigation();
  const myId = useAccount().id;
  const { id, me, creator, visibility, participantCount, description } = challenge;
  const [isUnfolded, setUnfolded] = useState(me?.state !== 'active');
  const isPrivate = visibility === 'private';
  const isLong = description.length > 140 || description.split('\n').length > 3;
  return (
    <Card>
      <Row wrap>
        <Pill {...STATUS_PILLS[status]} />
        {status !== 'ended' && <Pill {...timeLeft(challenge, today)} />}
        {me && !isOnlyHosting(challenge, myId) && (
          <Pill tone="info" label={`${percentOf(me.score, challenge.possiblePoints)}%`} />
        )}
        {challenge.featured && <Pill tone="info" icon="star" label="Featured" />}
      </Row>
      <Text role="heading" variant="title">
        {challenge.title}
      </Text>
      {description !== '' && (
        <Text color="secondary" numberOfLines={isLong && !isUnfolded ? 3 : undefined}>
          {description}
        </Text>
      )}
      {isLong && !isUnfolded && (
        <Button kind="quiet" label="Read more" onPress={() => setUnfolded(true)} />
      )}
      <Column gap="sm">
        <Fact icon="calendar-range-outline" text={formatSpan(challenge)} />
        <Fact
          icon="account-multiple-outline"
          text={
            isPrivate
              ? `${participantCount} of ${PRIVATE_CHALLENGE_SEATS} participants`
              : countOf(participantCount, 'participant')
          }
        />
        <Row>
          <Icon name={isPrivate ? 'lock-outline' : 'earth'} />
          <Row wrap grow gap="xs">
            <Text variant="caption">{`${isPrivate ? 'Private' : 'Public'}${creator ? ', by' : ''}`}</Text>
            {creator && <PersonName person={creator} isCreator variant="caption" />}
          </Row>
        </Row>
      </Column>
      {me?.state === 'active' && (
        <Button
          kind="plain"
          icon="chat-outline"
          label="Chat"
          onPress={() => navigate('Chat', { id })}
        />
      )}
    </Card>
  );
}
