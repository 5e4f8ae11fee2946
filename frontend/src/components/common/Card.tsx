import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { Touchable } from './Touchable.tsx';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** The whole card as one sentence, for a screen reader. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: Props): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    gap: SPACE.md,
    ...shadows.card,
  },
}));
