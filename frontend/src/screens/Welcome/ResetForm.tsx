import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordInput } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/common/Button.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { FormFailure } from '../../components/forms/FormFailure.tsx';
import { SavingContext } from '../../components/forms/SavingContext.ts';
import { EmailField, PasswordField, TextField } from '../../components/forms/TextField.tsx';
import { resetPassword, useSupportContact } from '../../hooks/useAccount.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { showToast } from '../../store/overlays.ts';
import { useKeptInput, type TypedCredentials } from './useKeptInput.ts';

export function ResetForm({
  typed,
  onLeave,
}: {
  typed: TypedCredentials;
  onLeave: () => void;
}): ReactElement {
  const contact = useSupportContact() ?? 'the person who runs this community';
  const form = useForm({
    resolver: zodResolver(resetPasswordInput),
    defaultValues: { email: typed.email, code: '', password: '' },
  });
  useKeptInput(form, typed);
  const submission = useSubmission(form, async body => {
    await resetPassword(body);
    showToast('Password changed. Sign in with it.');
    onLeave();
  });
  return (
    <SavingContext value={submission.isLocked}>
      <Notice
        text={`Ask ${contact}. The code comes to your e-mail address and works for 24 hours.`}
      />
      <EmailField control={form.control} name="email" />
      <TextField
        control={form.control}
        name="code"
        label="Reset code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submission.submit}
      />
      <FormFailure submission={submission} />
      <Button label="Set password" busy={submission.isBusy} onPress={submission.submit} />
      <Button kind="quiet" label="Back to sign-in" onPress={onLeave} />
    </SavingContext>
  );
}
