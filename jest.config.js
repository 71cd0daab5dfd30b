const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'nanoid|immer|@reduxjs|react-redux|@noble';
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const sharedConfig = {
  transformIgnorePatterns: [
    packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ...otherPatterns,
  ],
};

module.exports = {
  // The first test of a file may wait for a cold Babel cache.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/node/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      setupFilesAfterEnv: ['<rootDir>/test/node/setup.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
        ],
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
      // Metro ships these packages' sources to phones. Their prebuilt files crash under Jest.
      moduleNameMapper: {
        '^(react-native-(?:draggable-flatlist|gesture-handler))$': '<rootDir>/node_modules/$1/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    })),
  ],
};
