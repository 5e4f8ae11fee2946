import { challengeInput, NUMBER_LIMITS, TEXT_LIMITS, type ChallengeInput } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useController, useFieldArray, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod';
import { Button, IconButton } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Segments } from '../../components/common/Choices.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Field } from '../../components/forms/Field.tsx';
import { SwitchRow } from '../../components/forms/SwitchRow.tsx';
import { NumberField, TextField } from '../../components/forms/TextField.tsx';
import { BLANK_ACTIVITY } from './startingValues.ts';

export type EditorControl = Control<z.input<typeof challengeInput>, unknown, ChallengeInput>;

const FREQUENCIES = [
  { value: 'daily', label: 'Daily' },
  { value: 'once', label: 'Once' },
] as const;

function OneActivity({
  control,
  index,
  onRemove,
}: {
  control: EditorControl;
  index: number;
  onRemove?: () => void;
}): ReactElement {
  const frequency = useController({ control, name: `activities.${index}.frequency` }).field;
  const proof = useController({ control, name: `activities.${index}.proofRequired` }).field;
  const title = `Activity ${index + 1}`;
  return (
    <Card>
      <Column role="group" aria-label={title}>
        <Row>
          <Text variant="cardTitle" grow>
            {title}
          </Text>
          {onRemove && (
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={`Remove activity ${index + 1}`}
              onPress={onRemove}
            />
          )}
        </Row>
        <TextField
          control={control}
          name={`activities.${index}.name`}
          label="Name"
          placeholder="Walk for 30 minutes"
          limit={TEXT_LIMITS.activityName}
        />
        <Row top gap="md">
          <Column grow>
            <NumberField
              control={control}
              name={`activities.${index}.points`}
              label="Points"
              unit="points"
            />
          </Column>
          <Column grow>
            <Field label="How often">
              <Segments
                label="How often"
                options={FREQUENCIES}
                value={frequency.value}
                onChange={frequency.onChange}
              />
            </Field>
          </Column>
        </Row>
        <SwitchRow
          label="Photo proof required"
          detail="Points come once the photo is approved"
          value={proof.value}
          onChange={proof.onChange}
        />
      </Column>
    </Card>
  );
}

export function ActivityFields({ control }: { control: EditorControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'activities' });
  const error = useFormState({ control, name: 'activities' }).errors.activities?.message;
  const { min, max } = NUMBER_LIMITS.activities;
  return (
    <Field
      label="Activities"
      icon="format-list-checks"
      error={error}
      counter={`${fields.length}/${max}`}
    >
      <Column>
        {fields.map(({ id }, index) => (
          <OneActivity
            key={id}
            control={control}
            index={index}
            onRemove={fields.length > min ? () => remove(index) : undefined}
          />
        ))}
        {fields.length < max && (
          <Button
            kind="plain"
            icon="plus"
            label="Add activity"
            onPress={() => append(BLANK_ACTIVITY)}
          />
        )}
      </Column>
    </Field>
  );
}
