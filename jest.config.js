// No test device uses this zone, so code that reads the machine's zone behaves the same on every machine.
process.env.TZ = 'America/St_Johns';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.artifacts', '<rootDir>/.dev-data'];

const nodeProject = {
  moduleNameMapper,
  modulePathIgnorePatterns,
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', isServer: true } }] },
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1200MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/(functions|rules|screens)/'],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      setupFiles: ['./tests/support/jest/backendSetup.js'],
      testMatch: ['<rootDir>/tests/{functions,rules}/**/*.test.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      moduleNameMapper,
      modulePathIgnorePatterns,
      testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}'],
      testEnvironment: './tests/support/jest/nativeEnvironment.js',
      resolver: './tests/support/jest/nativeResolver.js',
      setupFilesAfterEnv: ['./tests/support/jest/nativeSetup.ts'],
    })),
  ],
};
