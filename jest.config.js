const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const adapterTests = '<rootDir>/src/device/**/*.test.{ts,tsx}';
const acceptanceTests = '<rootDir>/test/acceptance/**/*.test.tsx';

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // These libraries' published builds bypass the Reanimated and Gesture Handler mocks; their sources do not.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-draggable-flatlist$': '<rootDir>/node_modules/react-native-draggable-flatlist/src',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@shopify|@reduxjs|react-redux|immer|gifted-charts-core|standard-navigation))',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Pure and database tests skip the React Native preset, which is slow to load.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,plugins,dev}/**/*.test.{ts,js}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/device/'],
      moduleNameMapper,
    },
    createPlatformProject('ios', ['<rootDir>/{src,test}/**/*.test.tsx', adapterTests]),
    createPlatformProject('android', [acceptanceTests, adapterTests]),
  ],
};
