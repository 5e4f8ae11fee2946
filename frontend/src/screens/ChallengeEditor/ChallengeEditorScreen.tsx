import { managesChallenge, monthField, type ChallengeInput } from '@wlc/domain';
import type { ReactElement } from 'react';
import { NotForYou } from '../../components/common/NotForYou.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useChallengeDraft } from '../../hooks/useChallengeDraft.ts';
import { useChallenge } from '../../hooks/useChallenges.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { ScreenProps } from '../../routes.ts';
import { EditChallengeForm } from './EditChallengeForm.tsx';
import { NewChallengeForm } from './NewChallengeForm.tsx';
import { newValues } from './startingValues.ts';

interface Props {
  /** Names the draft. */
  subject: string;
  initial: () => ChallengeInput;
}

function WithDraft({ subject, initial }: Props): ReactElement | null {
  const draft = useChallengeDraft(subject);
  return draft ? <NewChallengeForm draft={draft} initial={initial} /> : null;
}

function FromChallenge({ id, isCopy }: { id: string; isCopy: boolean }): ReactElement {
  const source = useChallenge(id);
  const account = useAccount();
  const today = useToday();
  const { data } = source;
  if (!data) {
    return <WaitingScreen title="Challenge editor" on={source} />;
  }
  const isManager = managesChallenge(data, account);
  if (isCopy) {
    const visibility = isManager ? data.visibility : 'private';
    return (
      <WithDraft
        subject={`copy/${id}`}
        initial={() => newValues({ visibility, copyOf: data }, today)}
      />
    );
  }
  return isManager ? (
    <EditChallengeForm challenge={data} />
  ) : (
    <NotForYou title="Edit challenge" audience="whoever manages this challenge" />
  );
}

export function ChallengeEditorScreen({ route }: ScreenProps<'ChallengeEditor'>): ReactElement {
  const { editId, copyId } = route.params ?? {};
  const today = useToday();
  const { role } = useAccount();
  const sourceId = editId ?? copyId;
  if (sourceId !== undefined) {
    return <FromChallenge id={sourceId} isCopy={editId === undefined} />;
  }
  const visibility = route.params?.visibility === 'public' ? 'public' : 'private';
  if (visibility === 'public' && role !== 'moderator') {
    return <NotForYou title="New monthly challenge" />;
  }
  const month = monthField.safeParse(route.params?.month).data;
  return (
    <WithDraft
      subject={`${visibility}/${month ?? ''}`}
      initial={() => newValues({ visibility, month }, today)}
    />
  );
}
