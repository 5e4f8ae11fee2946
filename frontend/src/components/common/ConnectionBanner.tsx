import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useConnection, useUnreadableRoutes } from '../../store/connection.ts';
import { SPACE } from '../../theme/scales.ts';
import { useTheme } from '../../theme/theme.ts';
import { Icon } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

const BANNERS = {
  offline: { tone: 'danger', icon: 'wifi-off', text: 'Offline' },
  outdated: {
    tone: 'warning',
    icon: 'update',
    text: 'Please update the app. What you log is kept until then.',
  },
  unreadable: {
    tone: 'warning',
    icon: 'update',
    text: 'Please update the app. What it shows may be out of date.',
  },
} as const;

export function useBannerKind(): keyof typeof BANNERS | null {
  const status = useConnection(state => state.status);
  const isUnreadable = useUnreadableRoutes(routes => routes.length > 0);
  return status !== 'online' ? status : isUnreadable ? 'unreadable' : null;
}

export function ConnectionBanner(): ReactElement | null {
  const { colors } = useTheme();
  const kind = useBannerKind();
  if (kind === null) {
    return null;
  }
  const { tone, icon, text } = BANNERS[kind];
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size="chip" color={tone} />
      <Text variant="chip" color={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingVertical: SPACE.xs, paddingHorizontal: SPACE.lg },
  text: { flexShrink: 1 },
});
