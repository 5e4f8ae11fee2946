import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WELCOME_GRADIENT } from '../../theme/colors.ts';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { FormScrollView } from '../forms/FormScrollView.tsx';
import { Gradient } from '../common/Gradient.tsx';
import { Column } from '../common/Layout.tsx';
import { Logo } from '../common/Logo.tsx';
import { Text } from '../common/Text.tsx';

/** The frame of the screens that come before Home. */
export function AuthCard({
  title,
  line,
  children,
}: {
  title: string;
  line: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Gradient diagonal stops={WELCOME_GRADIENT} />
      <FormScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + SPACE.lg, paddingBottom: bottom + SPACE.lg },
        ]}
      >
        <Column gap="lg" style={styles.card}>
          <Column centred gap="sm">
            <Logo />
            <Text role="heading" variant="title" centred>
              {title}
            </Text>
            <Text color="secondary" centred>
              {line}
            </Text>
          </Column>
          {children}
        </Column>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  card: {
    width: '100%',
    maxWidth: COLUMN_WIDTH.narrow,
    padding: SPACE.xxl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
}));
