module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/**/*.test.ts'],
  testTimeout: 60_000,
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  // Babel turns each EXPO_PUBLIC_ setting into an import from expo/virtual. The other two ship ES modules.
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/|expo-widgets/|react-native-watch-connectivity/)'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^(expo-sqlite|expo-localization|expo-crypto|expo-file-system)$': '<rootDir>/tests/support/$1',
    '^@react-native-async-storage/async-storage$': '@react-native-async-storage/async-storage/jest/async-storage-mock',
  },
  setupFiles: ['<rootDir>/tests/support/seed.ts'],
};
