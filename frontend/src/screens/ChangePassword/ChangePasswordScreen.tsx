import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordInput, TEXT_LIMITS } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { PasswordField } from '../../components/forms/TextField.tsx';
import { changePassword } from '../../hooks/useAccount.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { showToast } from '../../store/overlays.ts';

export function ChangePasswordScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(changePasswordInput),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submission = useSubmission(form, async body => {
    await changePassword(body);
    showToast('Password changed.');
  });
  return (
    <FormScreen title="Change password" submitLabel="Save" submission={submission} hasInput={false}>
      <PasswordField control={form.control} name="currentPassword" label="Current password" />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        hint={`At least ${TEXT_LIMITS.password.min} characters. Your other devices will be signed out.`}
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
