import { observable, type ObservableReadable } from '@legendapp/state';
import type { AppServices } from '../services/device/appServices';
import { readSettings, writeSettings, type Settings } from '../services/settings/settings';
import { attemptWrite } from '../services/storage/attemptWrite';

export interface SettingsStore {
  settings$: ObservableReadable<Settings>;
  /** Returns false, and changes nothing, when the write fails. */
  updateSettings(changes: Partial<Settings>): boolean;
  /** Returns false when the write fails. The acceptance then lasts until the app closes. */
  acceptDisclaimer(contentVersion: string): boolean;
}

export function createSettingsStore(services: AppServices): SettingsStore {
  const settings$ = observable(readSettings(services.settingsStorage));

  function storeSettings(settings: Settings): boolean {
    return attemptWrite(() => writeSettings(services.settingsStorage, settings));
  }

  return {
    settings$,
    updateSettings(changes) {
      const settings = { ...settings$.peek(), ...changes };
      const isWritten = storeSettings(settings);
      if (isWritten) settings$.set(settings);
      return isWritten;
    },
    acceptDisclaimer(contentVersion) {
      const settings = {
        ...settings$.peek(),
        disclaimerAcceptedVersion: contentVersion,
        acceptedAt: services.getCurrentTime().toISOString(),
      };
      settings$.set(settings);
      return storeSettings(settings);
    },
  };
}
