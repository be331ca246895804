const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only from its own row and the rows below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context', 'state'],
  ['services', 'theme'],
  ['data'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((row) => row.map((directory) => `./src/${directory}`)),
  message: 'Imports point from navigation towards domain. See docs/architecture.md.',
}));

const boundaryZones = [
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test', './benchmarks', './scripts'] },
  {
    target: ['./App.tsx', './dev', './src/!(services)/**', './src/services/*.ts', './src/services/database'],
    from: './src/services/device',
    message: 'Only index.ts imports the device adapters.',
  },
  {
    target: ['./src/navigation', './src/screens', './src/components'],
    from: './src/services/database',
    message: 'The UI reaches storage through state and hooks.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'screenshots', 'test-results', 'src/services/database/migrations'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      // These rules parse every imported package; the type checker already covers them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*', '@reduxjs/*'] }],
    },
  },
  {
    files: ['test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
