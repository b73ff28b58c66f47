// Loads what `firebase deploy` uploads, outside the repository and without any setting or secret.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '@/functions/package.json';
import { devDependencies } from '@/package.json';

let directory;
let endpoints;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'wordtide-functions-'));
  copyFileSync('functions/package.json', `${directory}/package.json`);
  mkdirSync(`${directory}/node_modules`);
  for (const name of Object.keys(dependencies)) {
    symlinkSync(path.resolve('node_modules', name), `${directory}/node_modules/${name}`);
  }
  execFileSync('npm', ['run', 'build:functions', '--', `--outfile=${directory}/lib/index.js`], {
    stdio: 'pipe',
  });

  execFileSync(process.execPath, [path.resolve('node_modules/.bin/firebase-functions'), directory], {
    cwd: directory,
    env: {
      FUNCTIONS_MANIFEST_OUTPUT_PATH: `${directory}/manifest.json`,
      GCLOUD_PROJECT: 'demo-wordtide',
      METADATA_SERVER_DETECTION: 'none',
    },
  });
  ({ endpoints } = JSON.parse(readFileSync(`${directory}/manifest.json`, 'utf8')));
});

afterAll(() => rmSync(directory, { recursive: true }));

const listFunctionNames = (isMatch) => Object.keys(endpoints).filter((name) => isMatch(endpoints[name]));

test('the deployed SDK versions are those that the tests use', () => {
  expect(devDependencies).toMatchObject(dependencies);
});

test("the CLI's discovery finds the callables", () => {
  // prettier-ignore
  const expectedNames = [
    'startIntro', 'syncLogs', 'syncEdits', 'pullChanges', 'getCourseCards', 'publishCourse', 'aiRequest', 'translate',
    'redeemCode', 'verifyPurchase', 'deleteAccount', 'signInWithCode', 'finishPasskeySignIn', 'reportContent',
  ];

  expect(listFunctionNames((endpoint) => endpoint.callableTrigger)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});

test('the HTTP functions whose callers have no Google credentials are public', () => {
  const publicNames = listFunctionNames((endpoint) => endpoint.httpsTrigger?.invoker?.includes('public'));

  expect(publicNames.sort()).toEqual(['getAppAssociation', 'getMedia', 'receiveAppStoreNotification']);
});

test("every function is in the app's region and has an instance limit", () => {
  for (const endpoint of Object.values(endpoints)) {
    expect(endpoint).toMatchObject({ region: ['us-central1'], maxInstances: 100 });
  }
});

test('every function has at least 12 MB of memory for each concurrent request', () => {
  for (const { availableMemoryMb, concurrency } of Object.values(endpoints)) {
    expect(availableMemoryMb / concurrency).toBeGreaterThanOrEqual(12);
  }
});

test('the secrets that every function receives are those of docs/configuration.md', () => {
  const page = readFileSync('docs/configuration.md', 'utf8');
  const expectedKeys = Array.from(page.matchAll(/`(\w+)` \(secret\)/g), (match) => match[1]).sort();

  for (const { secretEnvironmentVariables } of Object.values(endpoints)) {
    expect(secretEnvironmentVariables.map(({ key }) => key).sort()).toEqual(expectedKeys);
  }
});
