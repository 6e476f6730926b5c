import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { v7 as createUuidV7 } from 'uuid';
import { expo as appConfig } from '../app.json';
import { rawContent } from '../assets/content';
import { App } from '../src/App';
import type { AppServices } from '../src/services/device/appServices';
import { ContactSheet } from './ContactSheet';
import { createLocalStorageAdapter } from './localStorageAdapter';
import { applyScenario } from './scenarios';

function doNothing(): void {}

const previewServices: AppServices = {
  historyStorage: createLocalStorageAdapter('history'),
  settingsStorage: createLocalStorageAdapter('settings'),
  rawContent,
  appVersion: appConfig.version,
  getCurrentTime: () => new Date(),
  createId: () => createUuidV7(),
  haptics: { playSelection: doNothing, playAlert: doNothing },
  keepAwake: { activate: doNothing, deactivate: doNothing },
  hideSplashScreen: doNothing,
  setSystemAppearance: doNothing,
  moveAccessibilityFocus: doNothing,
};

const scenarioName = new URLSearchParams(location.search).get('scenario');

if (scenarioName === 'contact-sheet') {
  registerRootComponent(ContactSheet);
} else {
  const services = scenarioName ? applyScenario(scenarioName, previewServices) : previewServices;
  registerRootComponent(() => createElement(App, { services }));
}
