import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { v7 as createUuidV7 } from 'uuid';
import { expo as appConfig } from '../app.json';
import { rawContent } from '../assets/content';
import { App } from '../src/App';
import type { AppServices } from '../src/services/device/appServices';
import { ContactSheet } from './ContactSheet';
import { INERT_DEVICE_SERVICES } from './inertDeviceServices';
import { createLocalStorageAdapter } from './localStorageAdapter';
import { applyScenario } from './scenarios';

const previewServices: AppServices = {
  ...INERT_DEVICE_SERVICES,
  historyStorage: createLocalStorageAdapter('history'),
  settingsStorage: createLocalStorageAdapter('settings'),
  rawContent,
  appVersion: appConfig.version,
  getCurrentTime: () => new Date(),
  createId: () => createUuidV7(),
};

const scenarioName = new URLSearchParams(location.search).get('scenario');

if (scenarioName === 'contact-sheet') {
  registerRootComponent(ContactSheet);
} else {
  const services = scenarioName ? applyScenario(scenarioName, previewServices) : previewServices;
  registerRootComponent(() => createElement(App, { services }));
}
