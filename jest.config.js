module.exports = {
  testTimeout: 120000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'plain',
      testMatch: ['<rootDir>/test/{content,rules,store,media}/**/*.test.ts'],
      transformIgnorePatterns: ['node_modules/(?!uuid)'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
      fakeTimers: { enableGlobally: true },
      transformIgnorePatterns: [
        'node_modules/(?!react-native|@react-native|@react-navigation|@reduxjs|@sayem314|immer|react-redux|uuid)',
      ],
    },
  ],
};
