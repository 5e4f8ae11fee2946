import { countCharacters, readTypedNumber, type FieldUnit, type Range } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../common/Button.tsx';
import { Field, type FieldProps } from './Field.tsx';
import { Input, type InputProps } from './Input.tsx';

export interface Bound<Values extends FieldValues, Output> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Props<Values extends FieldValues, Output> = Bound<Values, Output> & Omit<InputProps, 'value'>;

/** With `limit` it counts characters. It never cuts a paste short: the form names the excess. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  icon,
  hint,
  limit,
  ...input
}: Props<Values, Output> & { limit?: Range }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const text = (field.value as string | null | undefined) ?? '';
  return (
    <Field
      label={input.label}
      icon={icon}
      hint={hint}
      error={fieldState.error?.message}
      counter={limit && `${countCharacters(text)}/${limit.max}`}
    >
      <Input
        {...input}
        ref={field.ref}
        value={text}
        invalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<Props<Values, Output>, 'label'>,
): ReactElement {
  return (
    <TextField
      {...props}
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  isNew,
  ...input
}: Props<Values, Output> & { isNew?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isShown, setShown] = useState(false);
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.withToggle}>
        <Input
          {...input}
          ref={field.ref}
          value={field.value as string}
          invalid={fieldState.invalid}
          onChangeText={field.onChange}
          secureTextEntry={!isShown}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          contentStyle={styles.beforeToggle}
        />
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide what I typed' : 'Show what I typed'}
          color="secondary"
          onPress={() => setShown(!isShown)}
          style={styles.toggle}
        />
      </View>
    </Field>
  );
}

const DIGITS_KEYPAD: Partial<InputProps> = { inputMode: 'numeric' };
// "2.5 l" needs a letter. iOS opens the full keyboard at its digits; elsewhere it is the usual one.
const VOLUME_KEYPAD: Partial<InputProps> = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** The form holds a number of `unit`, or NaN; the box keeps the text as typed. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  icon,
  hint,
  unit,
  ...input
}: Props<Values, Output> & { unit: FieldUnit }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const number = field.value as number;
  const reading = readTypedNumber(typed, unit);
  // A reset gives the form a number that was never typed.
  const isAsTyped = Object.is(reading.value, number);
  const problem = isAsTyped ? reading.problem : undefined;
  const error = fieldState.error && (problem ?? fieldState.error.message);
  function type(text: string): void {
    setTyped(text);
    field.onChange(readTypedNumber(text, unit).value);
  }
  return (
    <Field label={input.label} icon={icon} hint={hint} error={error}>
      <Input
        {...input}
        {...(unit === 'millilitres' ? VOLUME_KEYPAD : DIGITS_KEYPAD)}
        ref={field.ref}
        value={isAsTyped ? typed : String(number)}
        invalid={fieldState.invalid}
        onChangeText={type}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  withToggle: { justifyContent: 'center' },
  beforeToggle: { paddingRight: 48 },
  toggle: { position: 'absolute', right: 2 },
});
