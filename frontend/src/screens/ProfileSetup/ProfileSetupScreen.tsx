import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { FormFailure } from '../../components/forms/FormFailure.tsx';
import { SavingContext } from '../../components/forms/SavingContext.ts';
import { AuthCard } from '../../components/profile/AuthCard.tsx';
import { useProfileForm } from '../../components/profile/useProfileForm.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { perform } from '../../hooks/useAction.ts';
import { signOut } from '../../services/account/signOut.ts';

const AT_FIRST = { title: 'Set up your profile', line: 'You can change all of this later.' };
const AFTER_CLEARING = {
  title: 'Choose a new name',
  line: 'A moderator cleared your name, as it did not suit this community. Your points and challenges are as you left them.',
};

export function ProfileSetupScreen(): ReactElement {
  const { fields, submission } = useProfileForm();
  return (
    <AuthCard {...(useAccount().nameCleared ? AFTER_CLEARING : AT_FIRST)}>
      <SavingContext value={submission.isLocked}>{fields}</SavingContext>
      <FormFailure submission={submission} />
      <Button label="Continue" busy={submission.isBusy} onPress={submission.submit} />
      <Button kind="quiet" label="Sign out" onPress={() => perform(signOut)} />
    </AuthCard>
  );
}
