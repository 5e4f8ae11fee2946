import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/common/Button.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Field } from '../../components/forms/Field.tsx';
import { FormFailure } from '../../components/forms/FormFailure.tsx';
import { Input } from '../../components/forms/Input.tsx';
import { joinByCode } from '../../hooks/useChallenges.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { showToast } from '../../store/overlays.ts';

export function JoinWithCode({ linkedCode = '' }: { linkedCode?: string }): ReactElement {
  const { navigate } = useNavigation();
  const form = useForm({ defaultValues: { code: linkedCode } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { required: 'Enter the invite code.' },
  });
  const submission = useSubmission(form, async ({ code }) => {
    const { id, title } = await joinByCode(code);
    form.reset({ code: '' });
    showToast(`You are in ${title}.`);
    navigate('ChallengeDetail', { id });
  });
  return (
    <>
      <Field
        label="Join with code"
        icon="ticket-confirmation-outline"
        error={fieldState.error?.message}
      >
        <Row>
          <Column grow>
            <Input
              label="Join with code"
              placeholder="6 letters and digits"
              value={field.value}
              invalid={fieldState.invalid}
              onChangeText={field.onChange}
              onSubmitEditing={submission.submit}
              autoCapitalize="characters"
              autoCorrect={false}
              autoComplete="off"
            />
          </Column>
          <Button label="Join" busy={submission.isBusy} onPress={submission.submit} />
        </Row>
      </Field>
      <FormFailure submission={submission} />
    </>
  );
}
