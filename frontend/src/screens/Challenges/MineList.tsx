import { useNavigation } from '@react-navigation/native';
import { statusOn, type Challenge } from '@wlc/domain';
import type { ReactElement } from 'react';
import { isEndingSoon, STATUS_PILLS } from '../../components/challenge/Pills.tsx';
import { ScoreBar } from '../../components/challenge/ScoreBar.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Pill } from '../../components/common/Pill.tsx';
import { SectionTitle } from '../../components/common/Rows.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Text } from '../../components/common/Text.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useMyChallenges } from '../../hooks/useChallenges.ts';
import { useDayTurns, useToday } from '../../hooks/useToday.ts';
import { dateAt, isOnlyHosting } from '../../services/challengeProgress.ts';
import { serverNow } from '../../services/serverClock.ts';
import { formatSpan } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';

const GROUPS = ['Ending soon', 'Running', 'Upcoming', 'Finished', 'No longer in'] as const;

function groupOf(challenge: Challenge, myId: string): (typeof GROUPS)[number] {
  if (challenge.me?.state !== 'active' && !isOnlyHosting(challenge, myId)) {
    return 'No longer in';
  }
  const today = dateAt(serverNow(), challenge);
  const byStatus = { scheduled: 'Upcoming', active: 'Running', ended: 'Finished' } as const;
  return isEndingSoon(challenge, today) ? 'Ending soon' : byStatus[statusOn(challenge, today)];
}

function MineCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { navigate } = useNavigation();
  const { id, title, inviteCode, participantCount, visibility } = challenge;
  const status = statusOn(challenge, useToday(challenge));
  const isHosted = isOnlyHosting(challenge, useAccount().id);
  const facts = `${formatSpan(challenge)} · ${countOf(participantCount, 'participant')} · ${visibility}`;
  const code = status !== 'ended' && inviteCode !== null && `Code ${inviteCode}`;
  return (
    <Card
      label={[title, status, isHosted && 'hosting', facts, code].filter(Boolean).join(', ')}
      onPress={() => navigate('ChallengeDetail', { id })}
    >
      <Column gap="xs">
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{facts}</Text>
      </Column>
      <Row wrap>
        <Pill {...STATUS_PILLS[status]} />
        {isHosted && <Pill icon="crown-outline" label="Hosting" />}
        {code && <Pill icon="ticket-confirmation-outline" label={code} />}
      </Row>
      {status !== 'scheduled' && !isHosted && <ScoreBar challenge={challenge} />}
    </Card>
  );
}

export function MineList(): ReactElement {
  const { navigate } = useNavigation();
  const myId = useAccount().id;
  const mine = useMyChallenges();
  const { data } = mine;
  useDayTurns(data ?? []);
  const rows =
    data &&
    GROUPS.flatMap(name => {
      const members = data.filter(challenge => groupOf(challenge, myId) === name);
      return members.length === 0 ? [] : [`${name} (${members.length})`, ...members];
    });
  return (
    <PagedList
      pages={{ ...mine, data: rows }}
      keyOf={row => (typeof row === 'string' ? row : row.id)}
      render={row =>
        typeof row === 'string' ? <SectionTitle title={row} /> : <MineCard challenge={row} />
      }
      empty={
        <EmptyState
          icon="account-multiple-plus-outline"
          title="No challenges yet"
          line="Join a monthly one, or create your own and invite friends."
          action={{ label: 'Create a challenge', onPress: () => navigate('ChallengeEditor') }}
        />
      }
    />
  );
}
