// The tests run far from the event's time zone, so that a dependency on local time fails them.
process.env.TZ = 'Asia/Tokyo';

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that publish ES modules only, besides those that jest-expo already transforms. */
const ES_MODULE_PACKAGES = ['@shopify/flash-list', 'markdown-it', 'entities'];

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(server|packages|e2e|benchmarks)/'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  // The first test of a file includes the transformation of React Native on a cold cache.
  testTimeout: 60_000,
  projects: [
    { displayName: 'transit', testMatch: ['<rootDir>/packages/transit/**/*.test.ts'] },
    createAppProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Only the production entry and the native services differ between the platforms.
    createAppProject('android', [
      '<rootDir>/index.test.tsx',
      '<rootDir>/services/native/**/*.test.{ts,tsx}',
    ]),
  ],
};
