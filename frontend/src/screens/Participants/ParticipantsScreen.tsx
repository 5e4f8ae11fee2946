import { useNavigation } from '@react-navigation/native';
import {
  managesChallenge,
  statusOn,
  TEXT_LIMITS,
  type Challenge,
  type Participant,
  type ParticipantQuery,
} from '@wlc/domain';
import { debounce } from 'es-toolkit/function';
import { useState, type ReactElement } from 'react';
import { Chips, Segments } from '../../components/common/Choices.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { Input } from '../../components/forms/Input.tsx';
import { Byline } from '../../components/posts/Byline.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useChallenge, useParticipants } from '../../hooks/useChallenges.ts';
import { useResultsFinal } from '../../hooks/useEntries.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { ScreenProps } from '../../routes.ts';
import { reviewsMember } from '../../services/reviewing.ts';
import type { MenuAction } from '../../store/overlays.ts';
import { formatMoment } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { nameOf } from '../../wording/people.ts';
import { readmitAction, removeAction } from './participantActions.ts';

const TYPING_PAUSE_MS = 250;

const STATES = [
  { value: 'active', label: 'Active' },
  { value: 'left', label: 'Left' },
  { value: 'removed', label: 'Removed' },
] as const;
const ORDERS = [
  { value: 'joined', label: 'First to join' },
  { value: 'quietest', label: 'Quietest first' },
] as const;
const EMPTY_LINES: Record<Participant['state'], string> = {
  active: 'People appear here as they join.',
  left: 'Nobody has left.',
  removed: 'Nobody has been removed.',
};

function describeActivity({ score, joinedAt, lastLoggedAt }: Participant): string {
  const logged = lastLoggedAt ? `last logged ${formatMoment(lastLoggedAt)}` : 'nothing logged yet';
  const when = lastLoggedAt === undefined ? `joined ${formatMoment(joinedAt)}` : logged;
  return `${countOf(score, 'point')} · ${when}`;
}

interface RowProps {
  challenge: Challenge;
  participant: Participant;
  hasEnded: boolean;
  /** False once the results are final, and while that is being asked. */
  canRemove: boolean;
}

function ParticipantRow({ challenge, participant, hasEnded, canRemove }: RowProps): ReactElement {
  const { navigate } = useNavigation();
  const account = useAccount();
  const { userId } = participant;
  const actions: MenuAction[] = [];
  if (reviewsMember(account, challenge, userId)) {
    actions.push({
      label: 'See their month',
      icon: 'calendar-month-outline',
      run: () => navigate('MemberMonth', { challengeId: challenge.id, userId }),
    });
  }
  if (managesChallenge(challenge, account) && userId !== account.id) {
    const subject = { challengeId: challenge.id, participant, hasEnded };
    if (participant.state === 'removed') {
      actions.push(readmitAction(subject));
    } else if (canRemove) {
      actions.push(removeAction(subject));
    }
  }
  return (
    <Byline
      person={{ ...participant, id: userId }}
      isCreator={userId === challenge.creatorId}
      detail={describeActivity(participant)}
      menu={actions.length > 0 ? { title: nameOf(participant), actions } : undefined}
    />
  );
}

function SearchBox({ onSearch }: { onSearch: (search: string) => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const [searchSoon] = useState(() => debounce(onSearch, TYPING_PAUSE_MS));
  return (
    <Input
      label="Search by name"
      placeholder="Search by name"
      value={typed}
      maxLength={TEXT_LIMITS.nameSearch.max}
      onChangeText={text => {
        setTyped(text);
        searchSoon(text.trim());
      }}
      enterKeyHint="search"
      autoCorrect={false}
      autoComplete="off"
    />
  );
}

function ParticipantList({ challenge }: { challenge: Challenge }): ReactElement {
  const account = useAccount();
  const today = useToday(challenge);
  const [state, setState] = useState<Participant['state']>('active');
  const [order, setOrder] = useState<ParticipantQuery['order']>('joined');
  const [search, setSearch] = useState('');
  const isManager = managesChallenge(challenge, account);
  const hasEnded = statusOn(challenge, today) === 'ended';
  const canRemove = useResultsFinal(challenge, isManager) === false;
  const canSort = isManager && challenge.visibility === 'private' && state === 'active';
  const pages = useParticipants(challenge.id, {
    state,
    ...(search !== '' && { search }),
    ...(canSort && order === 'quietest' && { order }),
  });
  // The server keeps a host who takes no part among those who have left.
  const listed = pages.data?.filter(({ userId }) => state !== 'left' || userId !== account.id);
  return (
    <Screen title="Participants">
      <PagedList
        pages={{ ...pages, data: listed }}
        keyOf={({ userId }) => userId}
        header={
          <>
            {isManager && (
              <Segments label="Participants" value={state} onChange={setState} options={STATES} />
            )}
            <SearchBox onSearch={setSearch} />
            {canSort && <Chips label="Order" value={order} onChange={setOrder} options={ORDERS} />}
          </>
        }
        render={participant => (
          <ParticipantRow
            challenge={challenge}
            participant={participant}
            hasEnded={hasEnded}
            canRemove={canRemove}
          />
        )}
        empty={
          search === '' ? (
            <EmptyState
              icon="account-multiple-outline"
              title="Nobody here"
              line={EMPTY_LINES[state]}
            />
          ) : (
            <EmptyState
              icon="account-search-outline"
              title="Nobody found"
              line="Try the first letters of any word of their name."
            />
          )
        }
      />
    </Screen>
  );
}

export function ParticipantsScreen({ route }: ScreenProps<'Participants'>): ReactElement {
  const challenge = useChallenge(route.params.id);
  return challenge.data ? (
    <ParticipantList challenge={challenge.data} />
  ) : (
    <WaitingScreen title="Participants" on={challenge} />
  );
}
