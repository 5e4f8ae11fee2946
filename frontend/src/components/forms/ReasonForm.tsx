import { zodResolver } from '@hookform/resolvers/zod';
import { TEXT_LIMITS, textField } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { closeSheet, type ReasonRequest } from '../../store/overlays.ts';
import { Button } from '../common/Button.tsx';
import { Chips } from '../common/Choices.tsx';
import { Row } from '../common/Layout.tsx';
import { Notice } from '../common/Notice.tsx';
import { Text } from '../common/Text.tsx';
import { FormFailure } from './FormFailure.tsx';
import { SavingContext } from './SavingContext.ts';
import { TextField } from './TextField.tsx';

const reasonField = textField(TEXT_LIMITS.reason);
const ANY_REASON = z.object({ reason: reasonField });
const SOME_REASON = z.object({ reason: reasonField.refine(Boolean, 'Give a reason.') });

export function ReasonForm({
  title,
  warning,
  presets,
  confirm,
  isRequired,
  submit,
}: ReasonRequest): ReactElement {
  const form = useForm({
    resolver: zodResolver(isRequired ? SOME_REASON : ANY_REASON),
    defaultValues: { reason: '' },
  });
  const submission = useSubmission(form, async ({ reason }) => {
    await submit(reason);
    closeSheet();
  });
  return (
    <SavingContext value={submission.isLocked}>
      <Text role="heading" variant="header">
        {title}
      </Text>
      {warning !== undefined && <Notice tone="warning" icon="alert-outline" text={warning} />}
      <Chips
        wrap
        label="Common reasons"
        options={presets.map(preset => ({ value: preset, label: preset }))}
        value={form.watch('reason')}
        onChange={preset => form.setValue('reason', preset, { shouldValidate: true })}
      />
      <TextField
        control={form.control}
        name="reason"
        label={isRequired ? 'Reason' : 'Reason (optional)'}
        limit={TEXT_LIMITS.reason}
        onSubmitEditing={submission.submit}
      />
      <FormFailure submission={submission} />
      <Row>
        <Button
          kind="plain"
          flex={1}
          label="Cancel"
          disabled={submission.isBusy}
          onPress={closeSheet}
        />
        <Button
          kind="danger"
          flex={1}
          label={confirm}
          busy={submission.isBusy}
          onPress={submission.submit}
        />
      </Row>
    </SavingContext>
  );
}
