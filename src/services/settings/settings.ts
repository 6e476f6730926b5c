import * as v from 'valibot';
import { diameterUnitSchema } from '../calculators/quantity';
import { parseStoredJson } from '../storage/parseStoredJson';
import type { Storage } from '../storage/storage';

const SETTINGS_KEY = 'settings';

export const TEXT_SCALES = [1, 1.15, 1.3, 1.6, 2] as const;

const settingsSchema = v.object({
  schemaVersion: v.literal(1),
  disclaimerAcceptedVersion: v.optional(v.string()),
  acceptedAt: v.optional(v.pipe(v.string(), v.isoTimestamp())),
  textScale: v.picklist(TEXT_SCALES),
  diameterUnit: diameterUnitSchema,
  appearance: v.picklist(['system', 'light', 'dark']),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: 1,
  textScale: 1,
  diameterUnit: 'mm',
  appearance: 'system',
};

/** Returns the stored settings, or the defaults when they are absent or unreadable. */
export function readSettings(storage: Storage): Settings {
  return parseStoredJson(settingsSchema, storage.get(SETTINGS_KEY)) ?? DEFAULT_SETTINGS;
}

export function writeSettings(storage: Storage, settings: Settings): void {
  storage.set(SETTINGS_KEY, JSON.stringify(settings));
}
