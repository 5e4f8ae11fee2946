import { zodResolver } from '@hookform/resolvers/zod';
import { changedFields, hydrationSettingsSchema, type HydrationSettings } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Text } from '../../components/common/Text.tsx';
import { DateTimeField } from '../../components/forms/DateTimeField.tsx';
import { FormFailure } from '../../components/forms/FormFailure.tsx';
import { NumberField } from '../../components/forms/TextField.tsx';
import { RefusedSettings } from '../../components/profile/RefusedSettings.tsx';
import { ReminderSwitch } from '../../components/profile/ReminderSwitch.tsx';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import { useRecordEditor } from '../../hooks/useRecordEditor.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import { refresh } from '../../services/cache/queryClient.ts';
import { saveSettings, sendSettings } from '../../services/hydration/settings.ts';
import { useConnection } from '../../store/connection.ts';
import { useHydration } from '../../store/hydration.ts';
import { showToast, withdrawToast } from '../../store/overlays.ts';

const SAVED = 'Saved.';

export function SettingsForm({ settings }: { settings: HydrationSettings }): ReactElement {
  const form = useForm({ resolver: zodResolver(hydrationSettingsSchema), defaultValues: settings });
  const { control } = form;
  const editor = useRecordEditor(form, settings);
  const submission = useSubmission(form, async values => {
    if (changedFields(editor.lastSeen, values).length === 0) {
      form.reset(values);
      // Whoever saves what is shown wants it to hold, so they must see a change made elsewhere.
      refresh('getHydrationSettings');
      return showToast('You changed nothing, so nothing was saved.', 'info');
    }
    await editor.save(values, { fetch: async () => settings, send: saveSettings });
    form.reset(values);
    await (useConnection.getState().status === 'online' && sendSettings());
    const { unsent, refusal } = useHydration.getState();
    if (unsent === null) {
      showToast(SAVED);
    } else if (refusal === null) {
      showToast('In use on this device, and queued for your others.', 'info');
    }
  });
  useLeaveGuard(form.formState.isDirty);
  function submit(): void {
    // This form stays open, so the word on its last save could be taken for this one's.
    withdrawToast(SAVED);
    submission.submit();
  }
  return (
    <Card>
      <Text role="heading" variant="section">
        Settings
      </Text>
      <ReminderSwitch />
      <Row top gap="md">
        <Column grow>
          <NumberField control={control} name="goalMl" label="Daily goal (ml)" unit="millilitres" />
        </Column>
        <Column grow>
          <NumberField control={control} name="cupMl" label="Cup size (ml)" unit="millilitres" />
        </Column>
      </Row>
      <Row top gap="md">
        <DateTimeField control={control} name="startTime" mode="time" label="From" />
        <DateTimeField control={control} name="endTime" mode="time" label="Until" />
      </Row>
      <NumberField control={control} name="intervalMin" label="Interval (minutes)" unit="minutes" />
      <RefusedSettings />
      <FormFailure submission={submission} />
      <Button kind="plain" label="Save settings" busy={submission.isBusy} onPress={submit} />
    </Card>
  );
}
