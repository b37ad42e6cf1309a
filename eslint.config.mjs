import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const STAND_IN_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|bench|scripts)(/|$)',
  message: 'Shipped code must not import development code.',
};
const PLATFORM_IMPORTS = {
  regex: '^(\\.\\.?/)+(src/)?platform(/|$)',
  message: 'Only index.js imports src/platform.',
};
const NATIVE_LIBRARY_IMPORTS = {
  regex:
    '^(react-native-(mmkv|device-info|permissions|bootsplash)|@react-native-(documents|clipboard)/)',
  message: 'Native libraries are wrapped by a service in src/platform.',
};
const SCREEN_IMPORTS = {
  regex: '^(\\.\\./)+(components|routes)(/|$)',
  message: 'Imports run one way: screens, hooks, store, probe, domain.',
};
const STATE_IMPORTS = {
  regex: '^(react($|-)|(\\.\\./)+(hooks|store|services|theme|i18n)(/|$))',
  message: 'src/probe and src/domain are independent of React and app state.',
  allowTypeImports: true,
};
const PROBE_IMPORTS = {
  regex: '^(\\.\\./)+probe(?!/schemas/)',
  message: 'src/domain must not depend on src/probe.',
};
const SCHEMA_VALUE_IMPORTS = {
  regex: '^(\\.\\./)+probe/schemas/',
  message: 'src/domain may import only the types inferred from the schemas.',
  allowTypeImports: true,
};

const SOURCE_PATTERNS = [
  STAND_IN_IMPORTS,
  PLATFORM_IMPORTS,
  NATIVE_LIBRARY_IMPORTS,
];
const PROBE_PATTERNS = [...SOURCE_PATTERNS, SCREEN_IMPORTS, STATE_IMPORTS];

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

export default defineConfig(
  { ignores: ['out', 'android'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['*.config.js', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto', 'Buffer', 'Iterator'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
          name,
          message: 'Sonda makes no HTTP requests.',
        })),
        ...['window', 'document', 'localStorage', 'process', '__DEV__'].map(
          name => ({
            name,
            message: 'The entry point passes environment-specific services.',
          }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Uint8Array', property: 'fromBase64' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'Locale' },
        ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
        { object: 'Platform', property: 'OS' },
        { object: 'Platform', property: 'select' },
      ],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], SOURCE_PATTERNS),
  restrictImports(['src/platform/**/*.ts', 'index.js'], [STAND_IN_IMPORTS]),
  restrictImports(['{dev,bench}/**/*.{ts,tsx}'], [PLATFORM_IMPORTS]),
  restrictImports(
    ['src/{hooks,store}/**/*.{ts,tsx}'],
    [...SOURCE_PATTERNS, SCREEN_IMPORTS],
  ),
  restrictImports(['src/probe/**/*.ts'], PROBE_PATTERNS),
  restrictImports(
    ['src/domain/**/*.ts'],
    [...PROBE_PATTERNS, PROBE_IMPORTS, SCHEMA_VALUE_IMPORTS],
  ),
);
