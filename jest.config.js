// A zone west of UTC exposes code that confuses the UTC date with the local date.
process.env.TZ = 'America/Los_Angeles';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const NODE_TEST_DIRECTORIES = ['<rootDir>/src/domain/', '<rootDir>/dev/'];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup-native.tsx'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/empty-module.ts', ...moduleNameMapper },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|nativewind))',
    ],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      roots: NODE_TEST_DIRECTORIES,
      transform: {
        '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      moduleNameMapper,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
