const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  resolver: '<rootDir>/src/testing/resolver.js',
  setupFiles: ['<rootDir>/src/testing/nativeModules.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@contract$': '<rootDir>/../contract/src/index.ts',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@shopify/flash-list|date-fns|nativewind|standard-navigation))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: [
    project('ios'),
    project('android'),
    { displayName: 'prebuild', roots: ['<rootDir>/plugins'], transform: {} },
  ],
  maxWorkers: 2,
  // The first test of a cold run waits for all of React Native to be transformed.
  testTimeout: 240_000,
};
