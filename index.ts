// Must load before uuid, which needs `crypto.getRandomValues`.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as ExpoHaptics from 'expo-haptics';
import * as ExpoKeepAwake from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { v7 as createUuidV7 } from 'uuid';
import { rawContent } from './assets/content';
import { App } from './src/App';
import type { AppServices } from './src/services/device/appServices';
import { createHaptics } from './src/services/device/haptics';
import { createKeepAwake } from './src/services/device/keepAwake';
import { createMmkvStorage } from './src/services/device/mmkvStorage';
import type { Storage } from './src/services/storage/storage';

void SplashScreen.preventAutoHideAsync();

function openStorage(id: string): Storage {
  // By default, MMKV discards every key when one byte of its file is corrupt.
  return createMmkvStorage(createMMKV({ id, recoveryStrategy: 'recover-on-error' }));
}

const services: AppServices = {
  historyStorage: openStorage('history'),
  settingsStorage: openStorage('settings'),
  rawContent,
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  getCurrentTime: () => new Date(),
  createId: () => createUuidV7(),
  haptics: createHaptics(ExpoHaptics, Platform.OS),
  keepAwake: createKeepAwake(ExpoKeepAwake),
  hideSplashScreen: SplashScreen.hide,
  setSystemAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};

registerRootComponent(() => createElement(App, { services }));
