/** Writes assets/licenses.json from the output of `npm run build:bundles`. Each text is stored once. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { PLATFORMS, PROJECT_ROOT, readBundle } from './bundles/readBundle';
import { listPackageDirectories } from './bundles/sourcePaths';
import { EMBEDDED_NOTICES, NATIVE_ONLY_PACKAGES } from './licenses/embeddedNotices';
import { readPackageNotice, type ComponentNotice } from './licenses/readPackageNotice';

/** In display order. */
const LICENSE_NAMES: Record<string, string> = {
  MIT: 'MIT License',
  'Apache-2.0': 'Apache License 2.0',
  'BSD-3-Clause': 'BSD 3-Clause License',
  '0BSD': 'BSD Zero Clause License',
  ISC: 'ISC License',
  OpenSSL: 'OpenSSL License',
  'OFL-1.1': 'SIL Open Font License 1.1',
};

function listShippedNotices(): ComponentNotice[] {
  const directories = [
    ...listPackageDirectories(PLATFORMS.flatMap((platform) => readBundle(platform).sourcePaths)),
    ...[...Object.keys(dependencies), ...NATIVE_ONLY_PACKAGES].map(
      (name) => `node_modules/${name}`,
    ),
  ];
  const notices = [...directories.map(readPackageNotice), ...EMBEDDED_NOTICES];
  for (const { name, licenseId } of notices) {
    if (!(licenseId in LICENSE_NAMES))
      throw new Error(`Unknown license "${licenseId}" of "${name}"`);
  }
  return notices.sort((left, right) => left.name.localeCompare(right.name, 'en'));
}

function groupByCopyright(notices: ComponentNotice[]): { names: string[]; copyright: string }[] {
  const namesByCopyright = new Map<string, Set<string>>();
  for (const { name, copyright } of notices) {
    namesByCopyright.set(
      copyright,
      (namesByCopyright.get(copyright) ?? new Set<string>()).add(name),
    );
  }
  return [...namesByCopyright].map(([copyright, names]) => ({ names: [...names], copyright }));
}

const shippedNotices = listShippedNotices();
const licenses = Object.entries(LICENSE_NAMES).map(([licenseId, name]) => ({
  name,
  notices: groupByCopyright(shippedNotices.filter((notice) => notice.licenseId === licenseId)),
  text: readFileSync(path.join(__dirname, 'licenses/texts', `${licenseId}.txt`), 'utf8').trim(),
}));

writeFileSync(
  path.join(PROJECT_ROOT, 'assets/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
