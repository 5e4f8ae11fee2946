import DateTimePicker from '@react-native-community/datetimepicker';
import { localDateOf, localNoonOf } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatDate, formatTime } from '../../wording/dates.ts';
import { Button } from '../common/Button.tsx';

export interface DateTimeInputProps {
  label: string;
  /** A date is `YYYY-MM-DD`, and a time `HH:mm`. */
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
}

/** iOS shows its own button, which opens its picker; Android's picker is a dialog. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isDate = mode === 'date';
  const picker = (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={isDate ? localNoonOf(value) : new Date(`2000-01-15T${value}:00`)}
      onDismiss={() => setOpen(false)}
      onValueChange={(_event, chosen) => {
        setOpen(false);
        onChange(isDate ? localDateOf(chosen) : formatTime(chosen));
      }}
    />
  );
  const shown = isDate ? formatDate(value) : value;
  return Platform.OS === 'ios' ? (
    picker
  ) : (
    <>
      <Button
        kind="plain"
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && picker}
    </>
  );
}
