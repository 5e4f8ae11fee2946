import { zodResolver } from '@hookform/resolvers/zod';
import { signInInput, signUpInput, TEXT_LIMITS } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/common/Button.tsx';
import { FormFailure } from '../../components/forms/FormFailure.tsx';
import { SavingContext } from '../../components/forms/SavingContext.ts';
import { EmailField, PasswordField } from '../../components/forms/TextField.tsx';
import { authenticate } from '../../hooks/useAccount.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { asSuspendedSignIn, type SuspendedSignIn } from '../../services/account/suspended.ts';
import { useKeptInput, type TypedCredentials } from './useKeptInput.ts';

interface Props {
  way: 'signIn' | 'signUp';
  typed: TypedCredentials;
  onSuspended: (suspended: SuspendedSignIn) => void;
}

export function SignInForm({ way, typed, onSuspended }: Props): ReactElement {
  const isNew = way === 'signUp';
  const form = useForm({
    resolver: zodResolver(isNew ? signUpInput : signInInput),
    defaultValues: { ...typed },
  });
  useKeptInput(form, typed);
  const submission = useSubmission(form, body =>
    authenticate(way, body).catch((error: unknown) => {
      const suspended = asSuspendedSignIn(error, body);
      if (!suspended) {
        throw error;
      }
      onSuspended(suspended);
    }),
  );
  return (
    <SavingContext value={submission.isLocked}>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={isNew}
        hint={isNew ? `At least ${TEXT_LIMITS.password.min} characters.` : undefined}
        onSubmitEditing={submission.submit}
      />
      <FormFailure submission={submission} />
      <Button
        label={isNew ? 'Create account' : 'Sign in'}
        busy={submission.isBusy}
        onPress={submission.submit}
      />
    </SavingContext>
  );
}
