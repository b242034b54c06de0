const PHONE_TESTS = '<rootDir>/tests/**/*.phone.test.ts?(x)';

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^(expo-sqlite|expo-localization|expo-crypto|expo-file-system)$': '<rootDir>/tests/support/$1',
    '^@react-native-async-storage/async-storage$': '@react-native-async-storage/async-storage/jest/async-storage-mock',
  },
  setupFiles: ['<rootDir>/tests/support/seed.ts'],
};

const node = {
  ...shared,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/**/*.test.ts', '!**/*.phone.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  // Babel turns each EXPO_PUBLIC_ setting into an import from expo/virtual. The other two ship ES modules.
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/|expo-widgets/|react-native-watch-connectivity/)'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [PHONE_TESTS],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
});

module.exports = { testTimeout: 60_000, projects: [node, phone('ios'), phone('android')] };
