import type { AppServices } from '../src/services/device/appServices';

function doNothing(): void {}

/** Stand-ins for the services that only a phone has. */
export const INERT_DEVICE_SERVICES = {
  haptics: { playSelection: doNothing, playAlert: doNothing },
  keepAwake: { activate: doNothing, deactivate: doNothing },
  hideSplashScreen: doNothing,
  setSystemAppearance: doNothing,
  moveAccessibilityFocus: doNothing,
} satisfies Partial<AppServices>;
