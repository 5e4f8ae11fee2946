import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { MAIN_GRADIENT, type ColorName, type Stops } from '../../theme/colors.ts';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/scales.ts';
import { themedStyles, useTheme } from '../../theme/theme.ts';
import { Gradient } from './Gradient.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

const LABEL_COLORS = {
  main: 'onPicture',
  plain: 'text',
  quiet: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  busy?: boolean;
  /** The button's share of a row. */
  flex?: number;
  pill?: boolean;
  stops?: Stops;
}

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  disabled,
  flex,
  pill,
  stops,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        styles[kind],
        pill && styles.pill,
        disabled && styles.disabled,
        { flex },
        style,
      ]}
    >
      {kind === 'main' && <Gradient stops={stops} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant="label"
        color={color}
        centred
        numberOfLines={pill ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  filled,
  disabled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      disabled={disabled}
      style={[styles.round, filled && styles.filled, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size="header" color={color} />
    </Touchable>
  );
}

export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.round, styles.main, styles.add]}>
      <Gradient diagonal />
      <Icon name="plus" size="tab" color="onPicture" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  main: { backgroundColor: MAIN_GRADIENT[0], overflow: 'hidden' },
  plain: { backgroundColor: colors.neutralTint },
  quiet: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.sm },
  danger: { backgroundColor: colors.dangerTint },
  pill: {
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACE.xxl,
    maxWidth: '100%',
    ...shadows.floating,
  },
  disabled: { opacity: 0.45 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  filled: { backgroundColor: colors.neutralTint },
  add: { width: 56, height: 56, alignSelf: 'flex-end', ...shadows.floating },
}));
