import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccountInput } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '../../components/common/Card.tsx';
import { Fact } from '../../components/common/Rows.tsx';
import { Text } from '../../components/common/Text.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { PasswordField } from '../../components/forms/TextField.tsx';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { deleteAccount } from '../../services/account/signOut.ts';
import { showToast } from '../../store/overlays.ts';

export function DeleteAccountScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(deleteAccountInput),
    defaultValues: { password: '' },
  });
  const submission = useSubmission(form, async ({ password }) => {
    await deleteAccount(password);
    showToast('Your account has been deleted.');
  });
  return (
    <FormScreen
      destructive
      title="Delete account"
      submitLabel="Delete my account"
      submission={submission}
      hasInput={false}
    >
      <Card>
        <Text variant="cardTitle">This cannot be undone</Text>
        <Fact
          icon="eye-off-outline"
          text="Your profile, photos, posts, comments, messages and places on leaderboards disappear at once."
        />
        <Fact
          icon="eraser"
          text="Your entries, points, badges and water logs are erased within 24 hours."
        />
        <Fact
          icon="trophy-outline"
          text="Challenges you created run on for the people in them, and moderators review their proofs."
        />
      </Card>
      <PasswordField control={form.control} name="password" label="Your password" />
    </FormScreen>
  );
}
