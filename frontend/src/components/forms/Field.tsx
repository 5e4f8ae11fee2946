import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/scales.ts';
import { Icon, type IconName } from '../common/Icon.tsx';
import { Row } from '../common/Layout.tsx';
import { Text } from '../common/Text.tsx';
import { useFieldErrorRef } from './FormScrollView.tsx';

export interface FieldProps {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
}

/** A label above any input; under it, the error or hint, and a counter. */
export function Field({
  label,
  icon,
  hint,
  error,
  counter,
  aside,
  children,
}: FieldProps & { counter?: string; aside?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View
      ref={useFieldErrorRef(error && `${label}: ${error}`)}
      collapsable={false}
      style={styles.field}
    >
      <Row>
        {icon && <Icon name={icon} color="accent" />}
        <Text variant="label" grow>
          {label}
        </Text>
        {aside}
      </Row>
      {children}
      {Boolean(error ?? hint ?? counter) && (
        <Row top>
          {error ? (
            <Text role="alert" variant="caption" color="danger" grow>
              {error}
            </Text>
          ) : (
            <Text variant="caption" grow>
              {hint}
            </Text>
          )}
          {counter !== undefined && <Text variant="caption">{counter}</Text>}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
