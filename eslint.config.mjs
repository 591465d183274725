import comments from '@eslint-community/eslint-plugin-eslint-comments';
import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Directories of src/, top layer first. A directory may import from its own layer and from later ones. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['theme', 'i18n'],
  ['store'],
  ['storage'],
  ['services'],
  ['domain'],
];

const NON_SOURCE_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench)/',
  message: 'src/ must build without dev/, test/, e2e/ and bench/.',
};
const PACKAGE_ROOT_IMPORTS = {
  regex: '^(lodash|date-fns|date-fns/locale|lucide-react-native|@expo-google-fonts/\\w+)$',
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles everything that a package root exports.',
};
const DEVICE_IMPORTS = {
  regex: '^(expo$|expo-(?!font$|status-bar$)|@react-native-async-storage/)|/device/',
  message: 'Only src/services/device/ uses device libraries. Use the injected Services.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|@react|@reduxjs/|expo|i18next)',
  message: 'src/domain/ is plain TypeScript.',
};

function restrictImports(files, ...patterns) {
  const allPatterns = [NON_SOURCE_IMPORTS, PACKAGE_ROOT_IMPORTS, ...patterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: allPatterns }] } };
}

function getUpwardImports(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const upperDirectories = [
    'App$',
    ...LAYERS.slice(0, layerIndex)
      .flat()
      .map((name) => `${name}/`),
  ];
  return {
    regex: `^(\\.\\./)+(${upperDirectories.join('|')})`,
    message: `src/${directory}/ must not import from a layer above it. See docs/architecture.md.`,
  };
}

const NETWORK_MESSAGE = 'The app never opens a network connection.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'indexedDB'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { globals: globals.node },
    plugins: { comments },
    rules: {
      'comments/require-description': 'error',
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      typescript.configs.recommended,
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      reactHooks.configs.flat.recommended,
    ],
    settings: { react: { version: 'detect' } },
    rules: { '@typescript-eslint/consistent-type-imports': 'error', 'react/prop-types': 'off' },
  },
  {
    files: ['{src,dev,bench,modules,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Browser code belongs in dev/.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
        { object: 'Alert', property: 'alert', message: 'Use useConfirm or useToast.' },
      ],
    },
  },
  restrictImports(['src/**'], DEVICE_IMPORTS),
  LAYERS.flat().map((name) => restrictImports([`src/${name}/**`], DEVICE_IMPORTS, getUpwardImports(name))),
  restrictImports(['src/services/device/**'], getUpwardImports('services')),
  restrictImports(['src/domain/**'], FRAMEWORK_IMPORTS, getUpwardImports('domain')),
);
