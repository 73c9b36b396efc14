process.env.TZ = 'America/Toronto';

const phone = {
  preset: '@react-native/jest-preset',
  setupFiles: ['./jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|lucide-react-native|intl-pluralrules))',
  ],
};

module.exports = {
  projects: [
    // The preset resolves files as iOS does.
    {
      ...phone,
      displayName: 'app',
      testMatch: ['<rootDir>/{src,app-tests}/**/*.test.{ts,tsx}', '!**/*.android.test.tsx'],
    },
    // The tests of the whole app run again, on the Android half of each library.
    {
      ...phone,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/app-tests/*.test.tsx', '!**/*.ios.test.tsx'],
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{tools,counts-server}/**/*.test.ts'],
    },
  ],
  testTimeout: 60_000,
};
