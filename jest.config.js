const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Screen tests (`.test.tsx`) run once for each phone platform. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
  };
}

/** Tests of pure modules (`.test.ts`) run once, without React Native. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper,
};

module.exports = {
  projects: [nodeProject, createScreenProject('ios'), createScreenProject('android')],
  // The first render of a file transforms every route.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
