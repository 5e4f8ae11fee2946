import { managesChallenge, monthField, type ChallengeInput } from '@wlc/domain';
import type { ReactElement } from 'react';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useChallengeDraft } from '../../hooks/useChallengeDraft.ts';
import { useChallenge } from '../../hooks/useChallenges.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ChallengeForm } from './ChallengeForm.tsx';
import { newValues, valuesOf } from './startingValues.ts';

interface Props {
  /** Names the draft. */
  subject: string;
  initial: () => ChallengeInput;
  editId?: string;
}

function WithDraft({ subject, initial, editId }: Props): ReactElement | null {
  const draft = useChallengeDraft(subject);
  return draft ? <ChallengeForm draft={draft} initial={initial} editId={editId} /> : null;
}

function FromChallenge({ id, isCopy }: { id: string; isCopy: boolean }): ReactElement {
  const source = useChallenge(id);
  const account = useAccount();
  const today = useToday();
  const { data } = source;
  if (!data) {
    return <WaitingScreen title="Challenge editor" on={source} />;
  }
  const visibility = managesChallenge(data, account) ? data.visibility : 'private';
  return isCopy ? (
    <WithDraft
      subject={`copy/${id}`}
      initial={() => newValues({ visibility, copyOf: data }, today)}
    />
  ) : (
    <WithDraft subject={`edit/${id}`} initial={() => valuesOf(data)} editId={id} />
  );
}

export function ChallengeEditorScreen({ route }: ScreenProps<'ChallengeEditor'>): ReactElement {
  const { editId, copyId } = route.params ?? {};
  const today = useToday();
  const sourceId = editId ?? copyId;
  if (sourceId !== undefined) {
    return <FromChallenge id={sourceId} isCopy={editId === undefined} />;
  }
  const visibility = route.params?.visibility === 'public' ? 'public' : 'private';
  const month = monthField.safeParse(route.params?.month).data;
  return (
    <WithDraft
      subject={`${visibility}/${month ?? ''}`}
      initial={() => newValues({ visibility, month }, today)}
    />
  );
}
