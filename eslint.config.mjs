import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const allow = (from, ...to) => ({
  from: { element: { type: from } },
  allow: { to: to.map((element) => ({ element })) },
});
const netinfo = {
  name: '@react-native-community/netinfo',
  message: 'Use services/device/connectivity: any other use turns the reachability ping back on.',
};
const lucide = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons one by one: the package root adds 1.9 MB to a phone bundle.',
};

const pressables = {
  name: 'react-native',
  importNames: ['Pressable', 'TouchableOpacity', 'TouchableHighlight', 'Button'],
  message: 'Use Tappable, which ignores the second half of a double tap.',
};

const readonly = (...names) => Object.fromEntries(names.map((name) => [name, 'readonly']));
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

export default defineConfig(
  globalIgnores(['dist', 'build', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.js', 'tools/jest/*.js', '**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended, importX.flatConfigs.typescript],
    plugins: { boundaries },
    settings: {
      'import/resolver': { typescript: true },
      'boundaries/elements': [
        { type: 'feature', pattern: 'src/features/*' },
        { type: 'services', pattern: 'src/services' },
        { type: 'shared', pattern: 'src/shared' },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            allow('services', { type: 'shared' }),
            allow('feature', { type: 'shared' }, { type: 'services' }),
          ],
        },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', netinfo, lucide, pressables],
    },
  },
  {
    files: ['src/services/device/connectivity.ts', 'src/**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', lucide] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-console': 'error', 'import-x/no-nodejs-modules': 'error' },
  },
  {
    // Every global is refused but the language's own and these, which a phone has too.
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/services/**/*.web.{ts,tsx}'],
    languageOptions: {
      globals: readonly(
        ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
        ...['requestAnimationFrame', 'cancelAnimationFrame'],
      ),
    },
    rules: {
      'no-undef': ['error', { typeof: true }],
      'no-restricted-globals': [
        'error',
        { name: 'globalThis', message: 'It would hide a global from this check.' },
        { name: 'Intl', message: 'Hermes has only part of it.' },
        ...['Atomics', 'SharedArrayBuffer', 'FinalizationRegistry'].map((name) => ({
          name,
          message: 'The types allow it, but Hermes may lack it.',
        })),
      ],
    },
  },
  {
    // A control's browser twin may touch the page, and still does no I/O.
    files: ['src/{shared/ui,features}/**/*.web.{ts,tsx}'],
    languageOptions: {
      globals: readonly(
        ...['document', 'getComputedStyle', 'matchMedia', 'ResizeObserver'],
        ...['Element', 'HTMLElement', 'HTMLInputElement', 'Event', 'KeyboardEvent', 'MouseEvent'],
      ),
    },
  },
);
