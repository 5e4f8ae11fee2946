import { useNavigation } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { IconButton } from './Button.tsx';
import { ConnectionBanner } from './ConnectionBanner.tsx';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface Props {
  title: string;
  /** A tab's first screen has a subtitle, and no back button. */
  subtitle?: string;
  actions?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** A button that floats over the foot of the content. */
  floating?: ReactNode;
  wide?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  actions,
  footer,
  floating,
  wide,
  onBack,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const column = [styles.column, wide && styles.wide];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Column
        gap="none"
        grow
        style={{
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: isAboveTabBar ? 0 : bottom,
        }}
      >
        <Row gap="md" style={[column, styles.header]}>
          {subtitle === undefined && (
            <IconButton
              filled
              icon="arrow-left"
              label="Back"
              onPress={onBack ?? navigation.goBack}
            />
          )}
          <Column gap="none" grow>
            <Text
              role="heading"
              variant={subtitle === undefined ? 'header' : 'title'}
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          </Column>
          {actions}
        </Row>
        <ConnectionBanner />
        <Column gap="none" grow style={column}>
          {children}
          {floating && <View style={styles.floating}>{floating}</View>}
        </Column>
        {footer && (
          <View style={styles.footerBar}>
            <Column gap="sm" style={[column, styles.footer]}>
              {footer}
            </Column>
          </View>
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: COLUMN_WIDTH.usual, alignSelf: 'center' },
  wide: { maxWidth: COLUMN_WIDTH.wide },
  header: { minHeight: 56, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  floating: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  footerBar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
