import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { AppProviders } from './AppProviders';
import { CrashFallback } from './components/CrashFallback';
import { RootNavigator } from './navigation/RootNavigator';
import { getServices } from './services/services';
import { restoreSession } from './session/session';
import { useSessionStore } from './stores/sessionStore';
import { createThemedStyles, useTheme, useThemeStore } from './theme';
import { useFontsSettled } from './theme/useFontsSettled';

void preventAutoHideAsync();

export function App(): ReactElement {
  return (
    <AppProviders>
      <ErrorBoundary FallbackComponent={CrashFallback} onError={hideSplashScreen}>
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}

/** Holds the splash screen until the fonts and the stored session have loaded. */
function AppContent(): ReactElement {
  const { colors, scheme } = useTheme();
  const themePreference = useThemeStore((state) => state.preference);
  const styles = useStyles();
  const { showBoundary } = useErrorBoundary();
  const areFontsSettled = useFontsSettled();
  const isRestoring = useSessionStore((state) => state.status === 'restoring');

  useEffect(() => {
    restoreSession().catch(showBoundary);
  }, [showBoundary]);

  useEffect(() => {
    getServices().setColorScheme(themePreference);
  }, [themePreference]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <View style={styles.root}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {areFontsSettled && !isRestoring && <RootNavigator onReady={hideSplashScreen} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
