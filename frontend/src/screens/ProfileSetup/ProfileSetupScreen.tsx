import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { FormFailure } from '../../components/forms/FormFailure.tsx';
import { SavingContext } from '../../components/forms/SavingContext.ts';
import { AuthCard } from '../../components/profile/AuthCard.tsx';
import { useProfileForm } from '../../components/profile/useProfileForm.tsx';
import { perform } from '../../hooks/useAction.ts';
import { signOut } from '../../services/account/signOut.ts';

export function ProfileSetupScreen(): ReactElement {
  const { fields, submission } = useProfileForm();
  return (
    <AuthCard title="Set up your profile" line="You can change all of this later.">
      <SavingContext value={submission.isLocked}>{fields}</SavingContext>
      <FormFailure submission={submission} />
      <Button label="Continue" busy={submission.isBusy} onPress={submission.submit} />
      <Button kind="quiet" label="Sign out" onPress={() => perform(signOut)} />
    </AuthCard>
  );
}
