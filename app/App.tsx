import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from '@/components/ui/feedback/ToastHost';
import { useAppRuntime } from '@/hooks/runtime/useRuntime';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/hooks/ui/useTheme';
import { AuthGate } from './providers/AuthGate';
import { ErrorBoundary } from './providers/ErrorBoundary';

export function App(): ReactElement | null {
  const { services, authStore, themeStore } = useAppRuntime();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_500Medium,
    Inter_700Bold,
    Inter_800ExtraBold,
    Inter_900Black,
  });
  const isRestored = useStore(authStore, (status) => status.isRestored);
  const preference = useStore(themeStore, (status) => status.preference);
  const systemScheme = useColorScheme();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) services.appHost.hideSplashScreen();
  }, [isReady, services]);

  useEffect(() => {
    // Native dialogs follow this override. react-native-web has no setColorScheme.
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  if (!isReady) return null;
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <AuthGate />
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </ThemeContext>
  );
}
