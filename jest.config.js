process.env.TZ = 'America/Toronto';

module.exports = {
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      setupFiles: ['./jest.setup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@react-native|react-native|@react-navigation|lucide-react-native|intl-pluralrules))',
      ],
    },
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{tools,counts-server}/**/*.test.ts'],
    },
  ],
  testTimeout: 60_000,
};
