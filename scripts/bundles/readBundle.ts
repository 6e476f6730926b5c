import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');

interface Bundle {
  bytecodeSizeBytes: number;
  /** Every module of the bundle, such as `/src/App.tsx` or `/node_modules/react/index.js`. */
  sourcePaths: string[];
}

/** Reads the output of `npm run build:bundles` for `platform`. */
export function readBundle(platform: (typeof PLATFORMS)[number]): Bundle {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bytecodePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  return { bytecodeSizeBytes: statSync(bytecodePath).size, sourcePaths: sourceMap.sources };
}
