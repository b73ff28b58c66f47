import { spawnSync } from 'node:child_process';

import which from 'which';

import { checkEmulatorPrerequisites, findChromiumPath } from '@/dev/launcher/prerequisites';

jest.mock('node:child_process');
jest.mock('which');

beforeEach(() => {
  which.sync.mockReturnValue(null);
});

test('names Java when it is missing', () => {
  spawnSync.mockReturnValue({ status: null });

  expect(checkEmulatorPrerequisites).toThrow('Java is missing');
});

test('names the Firebase CLI when it is missing', () => {
  spawnSync.mockReturnValue({ status: 0 });

  expect(checkEmulatorPrerequisites).toThrow('The Firebase CLI is missing');
});

test('names Chromium when it is missing', () => {
  expect(findChromiumPath).toThrow('Chromium is missing');
});
