import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import type { Tone } from '../../theme/colors.ts';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export const TONE_ICONS: Record<Tone, IconName> = {
  success: 'check-circle-outline',
  warning: 'clock-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

export interface NamedAction {
  label: string;
  onPress: () => unknown;
}

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: NamedAction;
}

export function Notice({
  text,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' && text);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
      <Text variant="caption" color={tone} grow style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone} centred>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, paddingHorizontal: SPACE.md },
  text: { paddingVertical: SPACE.md },
  action: { justifyContent: 'center', maxWidth: '40%' },
});
