import { useSelector } from '@legendapp/state/react';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS, ThemeProvider, ToastProvider } from '../components';
import { createSettingsStore } from './hooks/settingsStore';
import { ContentErrorScreen } from './screens/startup/ContentErrorScreen';
import { ValidatedApp } from './screens/startup/ValidatedApp';
import { loadContent } from './services/content/loadContent';
import type { AppServices } from './services/device/appServices';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [settingsStore] = useState(() => createSettingsStore(services));
  const [loadResult] = useState(() => loadContent(services.rawContent));
  const { appearance, textScale } = useSelector(settingsStore.settings$);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  // After a font error, the app runs with the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => services.setSystemAppearance(appearance), [services, appearance]);
  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [services, isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <KeyboardProvider preload={false}>
        <ThemeProvider colorScheme={colorScheme} textScale={textScale}>
          <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
          <ToastProvider>
            {loadResult.status === 'valid' ? (
              <ValidatedApp
                services={services}
                content={loadResult.content}
                settingsStore={settingsStore}
              />
            ) : (
              <ContentErrorScreen />
            )}
          </ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
