import { shiftDate, type CalendarDate } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Chips } from '../../components/common/Choices.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { Field } from '../../components/forms/Field.tsx';
import { formatDay } from '../../wording/dates.ts';
import { closedDayNote } from '../../wording/entries.ts';
import type { FormDay } from './useFormDay.ts';

interface Props {
  day: FormDay;
  today: CalendarDate;
}

export function DayChoice({ day, today }: Props): ReactElement {
  const options = [
    { value: today, label: 'Today' },
    { value: shiftDate(today, -1), label: 'Yesterday' },
  ];
  return (
    <Field label="Day" icon="calendar-outline">
      <Chips
        wrap
        label="Day"
        options={options}
        value={day.date}
        onChange={date => day.choose(date < today)}
      />
    </Field>
  );
}

/** Shown once midnight has passed with the form open. */
export function NewDayNotice({ day, today }: Props): ReactElement | null {
  const isClosed = day.isClosed();
  return day.namedOn >= today ? null : (
    <Notice
      icon="weather-night"
      tone={isClosed ? 'warning' : 'info'}
      text={
        isClosed
          ? closedDayNote(day.date)
          : `A new day has begun. This still counts for ${formatDay(day.date)}.`
      }
      action={{ label: 'Use today', onPress: () => day.choose(false) }}
    />
  );
}
