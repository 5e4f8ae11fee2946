import { useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { SPACE } from '../../theme/scales.ts';
import { SavingContext } from './SavingContext.ts';

export interface InputProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  invalid?: boolean;
  ref?: Ref<NativeInput>;
}

/** The outlined box alone. Its label is for a screen reader; `Field` shows one. */
export function Input({
  label,
  invalid = false,
  ref,
  style,
  contentStyle,
  ...props
}: InputProps): ReactElement {
  return (
    <TextInput
      {...props}
      ref={ref}
      mode="outlined"
      aria-label={label}
      aria-invalid={invalid}
      error={invalid}
      readOnly={useContext(SavingContext)}
      style={[styles.box, !props.multiline && styles.oneLine, style]}
      contentStyle={[props.multiline ? styles.lines : styles.shrinkable, contentStyle]}
      outlineStyle={styles.outline}
    />
  );
}

const styles = StyleSheet.create({
  // Safari zooms the page on any smaller text.
  box: { fontSize: 16 },
  oneLine: { height: 48 },
  shrinkable: { minWidth: 0 },
  lines: { minHeight: 104, paddingTop: SPACE.md, paddingBottom: SPACE.md },
  outline: { borderWidth: 1.5 },
});
