module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  // lucide-react-native publishes .mjs files under the react-native export condition.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|standard-navigation|@shopify/flash-list|nativewind|lucide-react-native|uuid)/)',
  ],
};
