import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapShield } from './components/common/DoubleTapShield.tsx';
import { SheetHost } from './components/common/SheetHost.tsx';
import { ErrorState } from './components/common/States.tsx';
import { ToastHost } from './components/common/ToastHost.tsx';
import { Gate } from './navigation/Gate.tsx';
import { forgetLink } from './navigation/waitingLink';
import { queryClient } from './services/cache/queryClient.ts';
import { paperTheme } from './theme/libraryThemes.ts';
import { ThemeContext, themedStyles, useSystemTheme, useTheme } from './theme/theme.ts';

function Crash({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}

function ThemedApp(): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider theme={paperTheme(theme)}>
          <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
          <View role="main" style={styles.page}>
            <ErrorBoundary FallbackComponent={Crash} onReset={forgetLink}>
              <Gate />
            </ErrorBoundary>
            <SheetHost />
            <ToastHost />
            <DoubleTapShield />
          </View>
        </ThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

export function App(): ReactElement {
  return (
    <ThemeContext value={useSystemTheme()}>
      <ThemedApp />
    </ThemeContext>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.page },
}));
