/** Packages that publish ES modules, TypeScript, Flow or JSX. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@bugsnag',
  '@gorhom',
  '@react-navigation',
  '@shopify/flash-list',
  'p-timeout',
  'standard-navigation',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Vitest runs the `*.test.ts` files.
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro resolves this package's `react-native` field, which Jest ignores.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(defineProject),
  // With an empty cache, the first hook of a file transpiles the whole app.
  testTimeout: 300_000,
  // The entry starts timers for the life of the process, such as Firebase Auth's token refresh.
  forceExit: true,
};
