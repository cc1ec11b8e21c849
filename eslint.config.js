const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** From lowest to highest: a layer may import only from itself and the layers before it. */
const LAYERS = [['domain'], ['lib'], ['store'], ['components', 'hooks'], ['screens']];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const layerZones = LAYERS.slice(0, -1).map((directories, layerIndex) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(layerIndex + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

module.exports = defineConfig([
  globalIgnores(['build', 'server', '**/.expo', 'src/lib/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'no-empty': 'error',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it, though Node and Chromium have it.' },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import by subpath; the index bundles every function.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: ['react', 'react-native*', 'expo*', 'zustand', 'axios'] },
      ],
      // The generated API types are the only import allowed from a higher layer.
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: './src/domain',
              from: './src',
              except: ['./domain', './lib/api/schema.d.ts'],
            },
          ],
        },
      ],
    },
  },
]);
