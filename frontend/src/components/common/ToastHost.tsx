import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion.ts';
import { useOverlays } from '../../store/overlays.ts';
import { COLUMN_WIDTH, MOTION_MS, RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles, useTheme } from '../../theme/theme.ts';
import { useBannerKind } from './ConnectionBanner.tsx';
import { Icon } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { TONE_ICONS } from './Notice.tsx';
import { Text } from './Text.tsx';

// Clear of Back and the header's other buttons, also while the toast slides in.
const BELOW_HEADER = 76;
// Clear of the connection banner too, which can take two lines.
const BELOW_BANNER = 108;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const toast = useOverlays(state => state.toast);
  const offset = useBannerKind() ? BELOW_BANNER : BELOW_HEADER;
  const isStill = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      translateY.setValue(isStill ? 0 : -SPACE.lg);
      Animated.timing(translateY, {
        toValue: 0,
        duration: MOTION_MS,
        useNativeDriver: false,
      }).start();
    }
  }, [toast, isStill, translateY]);

  return (
    toast && (
      <Animated.View style={[styles.host, { top: top + offset, transform: [{ translateY }] }]}>
        <Row
          role="alert"
          style={[
            styles.toast,
            { backgroundColor: colors[`${toast.tone}Tint`], borderColor: colors[toast.tone] },
          ]}
        >
          <Icon name={TONE_ICONS[toast.tone]} color={toast.tone} />
          <Text variant="label" color={toast.tone} grow>
            {toast.message}
          </Text>
        </Row>
      </Animated.View>
    )
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  host: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH.narrow,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderLeftWidth: 4,
    ...shadows.floating,
  },
}));
