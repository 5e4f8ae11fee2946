import {
  dayCount,
  pointsToComplete,
  possiblePoints,
  TEXT_LIMITS,
  type ChallengeInput,
} from '@wlc/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { DateTimeField } from '../../components/forms/DateTimeField.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { useToday } from '../../hooks/useToday.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';
import { ActivityFields, type EditorControl } from './ActivityFields.tsx';

function PossiblePoints({ values }: { values: ChallengeInput }): ReactElement | null {
  const possible = possiblePoints(values);
  return possible > 0 && dayCount(values) > 0 ? (
    <Notice
      icon="calculator-variant-outline"
      text={`${countOf(possible, 'possible point')} over ${countOf(dayCount(values), 'day')}. Earning ${formatNumber(pointsToComplete(possible))} completes it.`}
    />
  ) : null;
}

export function ChallengeFields({ control }: { control: EditorControl }): ReactElement {
  const today = useToday();
  const values = useWatch({ control }) as ChallengeInput;
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        icon="format-title"
        limit={TEXT_LIMITS.challengeTitle}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        icon="text"
        limit={TEXT_LIMITS.challengeDescription}
        multiline
      />
      <Column>
        <Row top gap="md">
          <DateTimeField
            control={control}
            name="startDate"
            mode="date"
            label="Start date"
            icon="calendar-start-outline"
          />
          <DateTimeField
            control={control}
            name="endDate"
            mode="date"
            label="End date"
            icon="calendar-end-outline"
          />
        </Row>
        {values.startDate === today && (
          <Notice
            tone="warning"
            icon="alert-outline"
            text="A challenge that starts today cannot be edited once it is saved."
          />
        )}
      </Column>
      <ActivityFields control={control} />
      <PossiblePoints values={values} />
    </>
  );
}
