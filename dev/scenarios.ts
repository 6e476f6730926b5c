import type { AppServices } from '../src/services/device/appServices';

/** Returns `services` altered to produce the state that `scenarioName` names. */
export function applyScenario(scenarioName: string, services: AppServices): AppServices {
  if (scenarioName === 'corrupt-content') return { ...services, rawContent: {} };
  throw new Error(`Unknown scenario "${scenarioName}"`);
}
