import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { configs as typescriptConfigs } from 'typescript-eslint';

const MOBILE = 'apps/mobile';

/** A directory may import only from the ones after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'lib', 'theme', 'types'];
const TOOLING_DIRECTORIES = ['dev', 'test-support', 'acceptance', 'e2e', 'faults'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Packages that need a device. Only the adapters in native/ import them. */
const DEVICE_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-apple-authentication',
  'expo-image-picker',
  'expo-location',
  'expo-secure-store',
  'react-native-maps',
];

const MISSING_IN_HERMES = [
  ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'formatRange' },
];

function restrictImports(files, directories, packages = []) {
  const group = [...directories, ...TOOLING_DIRECTORIES].map((directory) => `@/${directory}/*`);
  return {
    files: [`${MOBILE}/${files}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: packages, patterns: [{ group: [...group, '../*'] }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '.output',
    '**/.expo',
    'apps/server',
    `${MOBILE}/{android,ios}`,
    `${MOBILE}/types/api-schema.ts`,
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: MOBILE } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', `${MOBILE}/tsconfig.json`] } },
    rules: {
      // React Native ignores what an event handler returns.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // A synchronous implementation of an asynchronous interface has nothing to await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  LAYERS.map((layer, index) =>
    restrictImports(`${layer}/**`, ['native', ...LAYERS.slice(0, index)], DEVICE_PACKAGES),
  ),
  restrictImports('native/**', ['navigation', 'screens']),
  restrictImports('{index.ts,create-app.tsx}', []),
  {
    files: [`${MOBILE}/{${LAYERS.join(',')},native}/**`],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'placeholder',
              'text',
              'aria-label',
              'accessibilityLabel',
            ],
          },
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes lacks it.' })),
      ],
    },
  },
);
