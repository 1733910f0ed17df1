const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  // lucide-react-native publishes .mjs files under the react-native export condition.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|standard-navigation|@shopify/flash-list|nativewind|@dr.pogodin|nitro-core|lucide-react-native|exifreader|p-limit|uuid|yocto-queue)/)',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: 'ios', roots: ['<rootDir>/src', '<rootDir>/dev'] },
    // Runs the tests of the whole app and of the adapters again, with the .android.js modules of every library.
    {
      ...sharedConfig,
      displayName: 'android',
      roots: ['<rootDir>/src/app', '<rootDir>/src/shared/infrastructure'],
      haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
    },
  ],
};
