import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../bundles/readBundle';

export interface ComponentNotice {
  name: string;
  /** An SPDX identifier that has a file in texts/. */
  licenseId: string;
  copyright: string;
}

interface PackageManifest {
  name: string;
  license?: string;
}

const COPYRIGHT_LINE_PATTERN = /(?<=^\s*)Copyright (?!and ).*/gm;

/** Copyright of the packages that are published without a license file. */
const COPYRIGHT_OVERRIDES: [namePattern: RegExp, copyright: string][] = [
  [/^(@react-native\/|metro-runtime$)/, 'Copyright (c) Meta Platforms, Inc. and affiliates.'],
  [/^@tamagui\//, 'Copyright (c) 2020 Nate Wienert'],
  [/^react-native-(mmkv|nitro-modules)$/, 'Copyright (c) Marc Rousavy'],
  [/^fast-base64-decode$/, 'Copyright (c) Linus Unnebäck'],
];

/** Tamagui's packages are MIT licensed, but most have no `license` field. */
const TAMAGUI_NAME_PATTERN = /^(@tamagui\/|tamagui$)/;

/** `directory` is relative to the project root. */
export function readPackageManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(PROJECT_ROOT, directory, 'package.json'), 'utf8'));
}

function readCopyright(directory: string, name: string): string | undefined {
  const absoluteDirectory = path.join(PROJECT_ROOT, directory);
  const fileName = readdirSync(absoluteDirectory).find((entry) => /^licen[cs]e/i.test(entry));
  if (!fileName) return COPYRIGHT_OVERRIDES.find(([namePattern]) => namePattern.test(name))?.[1];
  const licenseText = readFileSync(path.join(absoluteDirectory, fileName), 'utf8');
  return licenseText.match(COPYRIGHT_LINE_PATTERN)?.join('\n');
}

export function readPackageNotice(directory: string): ComponentNotice {
  const { name, license } = readPackageManifest(directory);
  const licenseId = TAMAGUI_NAME_PATTERN.test(name) ? 'MIT' : license;
  const copyright = readCopyright(directory, name);
  if (!licenseId) throw new Error(`No "license" field in ${directory}/package.json`);
  if (!copyright) throw new Error(`No copyright line found in ${directory}`);
  return { name, licenseId, copyright };
}
