module.exports = {
  displayName: 'frontend',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/src/testing/nativeModules.ts',
  ],
  transform: {
    '\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
    '\\.(ttf|png)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|react-error-boundary|use-latest-callback|standard-navigation|uuid|d3-|internmap))',
  ],
};
