import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors.ts';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export function SectionTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.section}>
      <Text role="heading" variant="section" grow>
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} />
      <Text variant="caption" grow>
        {text}
      </Text>
    </Row>
  );
}

export function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} gap="none" grow centred>
      <Text variant="figure" color="accent" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" centred>
        {label}
      </Text>
    </Column>
  );
}

export function IconTile({
  icon,
  tone = 'accent',
  large,
}: {
  icon: IconName;
  tone?: Tone | 'accent';
  large?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, large && styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={large ? 'tab' : 'row'} color={tone} />
    </View>
  );
}

interface LinkProps {
  icon: IconName;
  label: string;
  detail?: string;
  destructive?: boolean;
  endIcon?: IconName | null;
  onPress: () => unknown;
}

export function LinkRow({
  icon,
  label,
  detail,
  destructive,
  endIcon = 'chevron-right',
  onPress,
}: LinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <IconTile icon={icon} tone={destructive ? 'danger' : 'accent'} />
      <Column gap="none" grow>
        <Text variant="label" color={destructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </Column>
      {endIcon && <Icon name={endIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.sm },
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 56, height: 56, borderRadius: RADIUS.round },
  link: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
