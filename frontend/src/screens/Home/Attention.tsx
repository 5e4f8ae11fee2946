import { useNavigation } from '@react-navigation/native';
import type { Home } from '@wlc/domain';
import type { ReactElement } from 'react';
import { DecisionNotices } from '../../components/challenge/DecisionNotices.tsx';
import { PublishReminder } from '../../components/challenge/PublishReminder.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { LinkRow } from '../../components/common/Rows.tsx';
import { useWholeOutbox } from '../../hooks/useOutboxItems.ts';
import type { ChallengeProgress } from '../../services/challengeProgress.ts';
import { useConnection } from '../../store/connection.ts';
import { useHydration } from '../../store/hydration.ts';
import { useOutbox } from '../../store/outbox.ts';
import { SENDING_RESUMES } from '../../wording/connection.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';
import { EntryNews } from './EntryNews.tsx';

/** What waits for me: unsent items, decisions on my entries, proofs to review. */
export function Attention({
  home,
  myChallenges,
}: {
  home: Home | undefined;
  myChallenges: ChallengeProgress[];
}): ReactElement {
  const { navigate } = useNavigation();
  const items = useWholeOutbox();
  const waiting = items.filter(item => item.failure === null).length;
  const notSent = items.length - waiting + useOutbox(state => state.unreadable.length);
  const connection = useConnection(state => state.status);
  const delayed = useOutbox(({ delays }) =>
    items.some(({ id, failure }) => failure === null && id in delays),
  );
  const areSettingsRefused = useHydration(state => state.refusal !== null);
  const viewUnsent = { label: 'View', onPress: () => navigate('Unsent') };
  return (
    <>
      {notSent > 0 && (
        <Notice tone="danger" text={`${countOf(notSent, 'item')} not sent`} action={viewUnsent} />
      )}
      {(connection !== 'online' || delayed) && waiting > 0 && (
        <Notice
          icon="tray-full"
          text={`${countOf(waiting, 'item')} queued until ${connection === 'online' ? 'the server is ready' : SENDING_RESUMES[connection]}`}
          action={viewUnsent}
        />
      )}
      {areSettingsRefused && (
        <Notice
          tone="warning"
          icon="cup-water"
          text="Your water settings were changed on two devices."
          action={{ label: 'Choose', onPress: () => navigate('Hydration') }}
        />
      )}
      <DecisionNotices />
      <EntryNews notices={home?.notices ?? []} myChallenges={myChallenges} />
      {home?.monthToPublish && <PublishReminder month={home.monthToPublish} />}
      {home && home.toReview > 0 && (
        <Card>
          <LinkRow
            icon="check-decagram-outline"
            label={`${formatNumber(home.toReview)} to review`}
            detail="Proofs are waiting for your decision"
            onPress={() => navigate('ValidationQueue')}
          />
        </Card>
      )}
    </>
  );
}
