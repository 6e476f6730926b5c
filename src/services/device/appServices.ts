import type { View } from 'react-native';
import type { Settings } from '../settings/settings';
import type { Storage } from '../storage/storage';

export interface Haptics {
  /** Confirms a selection. */
  playSelection(): void;
  /** Calls for attention: an alert, or the end of a timer. */
  playAlert(): void;
}

export interface KeepAwake {
  activate(tag: string): void;
  deactivate(tag: string): void;
}

/** Everything that the app needs from its environment. Each entry point supplies its own. */
export interface AppServices {
  historyStorage: Storage;
  settingsStorage: Storage;
  rawContent: unknown;
  appVersion: string;
  getCurrentTime(): Date;
  /** Returns a UUID v7, so that ids sort by creation time. */
  createId(): string;
  haptics: Haptics;
  keepAwake: KeepAwake;
  hideSplashScreen(): void;
  /** Applies the appearance setting to what the system draws: bars, menus and the keyboard. */
  setSystemAppearance(appearance: Settings['appearance']): void;
  /** Moves the screen reader's cursor to `view`. */
  moveAccessibilityFocus(view: View): void;
}
