import { zodResolver } from '@hookform/resolvers/zod';
import { changeEmailInput } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { EmailField, PasswordField } from '../../components/forms/TextField.tsx';
import { changeEmail, useAccount } from '../../hooks/useAccount.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { showToast } from '../../store/overlays.ts';

export function ChangeEmailScreen(): ReactElement {
  const { email } = useAccount();
  const form = useForm({
    resolver: zodResolver(changeEmailInput),
    defaultValues: { email, password: '' },
  });
  const submission = useSubmission(form, async body => {
    await changeEmail(body);
    showToast(`Your e-mail is ${body.email}.`);
  });
  return (
    <FormScreen
      title="Change e-mail"
      submitLabel="Save"
      submission={submission}
      hasInput={form.formState.dirtyFields.email === true}
    >
      <EmailField
        control={form.control}
        name="email"
        hint="You will sign in with this address."
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
