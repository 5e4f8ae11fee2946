import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { Column } from '../common/Layout.tsx';
import { Text } from '../common/Text.tsx';
import { Touchable } from '../common/Touchable.tsx';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, which a bare switch is too small to be. */
export function SwitchRow({ label, detail, value, disabled, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text variant="label">{label}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </Column>
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.onPicture },
}));
