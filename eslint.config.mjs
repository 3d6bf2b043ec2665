import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const STAND_INS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The shipped app holds nothing from dev/ or test/.',
};
const NATIVE_PARTS = {
  group: [
    'react-native-ble-plx',
    'react-native-background-actions',
    'expo-sqlite',
    'expo-notifications',
    'expo-haptics',
    '**/services/phone/**',
  ],
  message: 'Reach the phone through the services that are handed in.',
};
const SCREENS = {
  regex: '^(react|expo|zustand$|@/(components|hooks|app)/)',
  message: 'This layer must run in plain Node.',
};
const INPUT_OUTPUT = {
  group: ['**/services/**', '**/store/**'],
  message: 'Rules in lib/ are pure.',
};

function forbid(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: {
      parserOptions: {
        project: './tsconfig.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  {
    files: ['**/*.{js,mjs}', ...TESTS],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['index.tsx', 'src/**'], STAND_INS),
  forbid(['src/{app,components,hooks,theme}/**'], STAND_INS, NATIVE_PARTS),
  forbid(
    ['src/store/**', 'src/services/storage/**'],
    STAND_INS,
    NATIVE_PARTS,
    SCREENS,
  ),
  forbid(['src/lib/**'], STAND_INS, SCREENS, INPUT_OUTPUT),
  // No name, note or reading may reach a log.
  { files: ['src/**'], rules: { 'no-console': 'error' } },
);
