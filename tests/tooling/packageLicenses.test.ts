import { readFileSync } from 'node:fs';
import path from 'node:path';

import packageNamesByLicense from '@/legal/packageLicenses.json';
import manifest from '@/package.json';

test('legal/packageLicenses.json lists each dependency of the app under its license', () => {
  const expectedNamesByLicense = {};
  for (const name of Object.keys(manifest.dependencies)) {
    const { license } = JSON.parse(
      readFileSync(path.join(__dirname, '../../node_modules', name, 'package.json'), 'utf8'),
    );
    (expectedNamesByLicense[license] ??= []).push(name);
  }
  expect(packageNamesByLicense).toEqual(expectedNamesByLicense);
});
