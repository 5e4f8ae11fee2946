import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { AuthCard } from '../../components/profile/AuthCard.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { deleteSuspendedAccount, type SuspendedSignIn } from '../../services/account/suspended.ts';

interface Props {
  suspended: SuspendedSignIn;
  onLeave: () => void;
}

const DELETION_QUESTION = {
  title: 'Delete your account?',
  message:
    'Your profile, photos, posts, comments and messages disappear at once, and the rest within 24 hours. This cannot be undone.',
  icon: 'account-remove-outline',
  confirm: 'Delete',
  destructive: true,
} as const;

export function SuspendedCard({ suspended, onLeave }: Props): ReactElement {
  const { perform, isBusy } = useAction();
  useAnnouncement(suspended.explanation);
  const deleteAccount = (): Promise<boolean> =>
    perform(() => deleteSuspendedAccount(suspended).then(onLeave), {
      question: DELETION_QUESTION,
      done: 'Your account has been deleted.',
    });
  return (
    <AuthCard title="You cannot sign in" line="Only a moderator can lift a suspension.">
      <Notice tone="warning" icon="account-lock-outline" text={suspended.explanation} />
      <Button kind="plain" label="Back to sign-in" disabled={isBusy} onPress={onLeave} />
      <Button kind="danger" label="Delete my account" busy={isBusy} onPress={deleteAccount} />
    </AuthCard>
  );
}
