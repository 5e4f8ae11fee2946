import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors.ts';
import { ICON_SIZE } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 'row', color = 'secondary' }: Props): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={ICON_SIZE[size]}
      color={useTheme().colors[color]}
    />
  );
}
