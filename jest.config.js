process.env.TZ = 'America/Toronto';
// For the workers. With Node's small default, they spend much of their time collecting garbage.
process.execArgv.push('--max-semi-space-size=64');

const ESBUILD = './tools/jest/esbuild.js';

// Jest's sandbox makes every use of a global slow. These are handed to each module instead.
const sandboxInjectedGlobals = 'Array JSON Map Math Number Object Reflect Set String'.split(' ');

const phone = {
  preset: '@react-native/jest-preset',
  setupFiles: ['./jest.setup.js'],
  sandboxInjectedGlobals,
  // The preset adds Babel for the rest. These are plain JavaScript: only their imports must change.
  transform: { '\\.mjs$|node_modules/@react-navigation/.+\\.js$': ESBUILD },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|lucide-react-native))',
    // Already CommonJS.
    'node_modules/.+/(lib/commonjs|Renderer/implementations)/',
  ],
};

module.exports = {
  projects: [
    // The preset resolves files as iOS does.
    {
      ...phone,
      displayName: 'app',
      testMatch: [
        '<rootDir>/{app-tests,src/features,src/services,src/shared/ui}/**/*.test.{ts,tsx}',
        '!**/*.android.test.tsx',
      ],
    },
    // The tests of the whole app run again, on the Android half of each library.
    {
      ...phone,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/app-tests/*.test.tsx', '!**/*.ios.test.tsx'],
    },
    // All that never imports React Native.
    {
      displayName: 'node',
      sandboxInjectedGlobals,
      transform: { '\\.(ts|tsx|mjs)$': ESBUILD },
      testMatch: [
        '<rootDir>/{src,tools,counts-server}/**/*.test.{ts,tsx}',
        '!**/src/{features,services,shared/ui}/**',
      ],
    },
  ],
  testSequencer: './tools/jest/sequencer.js',
  maxWorkers: '100%',
  testTimeout: 60_000,
};
