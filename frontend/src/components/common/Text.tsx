import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors.ts';
import { TYPE } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centred?: boolean;
  /** Takes the rest of a row, and wraps within it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'secondary' : 'text',
  centred,
  grow,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        TYPE[variant],
        { color: colors[color], maxWidth: '100%' },
        centred && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
