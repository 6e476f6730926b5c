import { v7 as createUuidV7 } from 'uuid';
import { rawContent } from '../../assets/content';
import type { AppServices } from '../../src/services/device/appServices';
import {
  DEFAULT_SETTINGS,
  writeSettings,
  type Settings,
} from '../../src/services/settings/settings';
import { createMemoryStorage } from './memoryStorage';
import { content } from './shippedContent';

/** Returns the services of a fresh install, with in-memory storage and mock device functions. */
export function createFreshServices() {
  return {
    historyStorage: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    rawContent: rawContent as unknown,
    appVersion: '1.0.0',
    getCurrentTime: () => new Date(),
    createId: () => createUuidV7(),
    haptics: { playSelection: jest.fn(), playAlert: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    hideSplashScreen: jest.fn(),
    setSystemAppearance: jest.fn(),
    moveAccessibilityFocus: jest.fn(),
  } satisfies AppServices;
}

/** Returns the services of an install whose disclaimer has been accepted. */
export function createTestServices(settings: Partial<Settings> = {}) {
  const services = createFreshServices();
  writeSettings(services.settingsStorage, {
    ...DEFAULT_SETTINGS,
    disclaimerAcceptedVersion: content.manifest.version,
    acceptedAt: new Date().toISOString(),
    ...settings,
  });
  return services;
}

export type TestServices = ReturnType<typeof createFreshServices>;
