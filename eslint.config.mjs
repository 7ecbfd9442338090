import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = ['{app,contract,recognition,server,dev}/**/*.{ts,tsx,mts}'];
const TESTS = ['**/*.test.{ts,tsx}'];

/** Imports run one way: app → contract, server → recognition → contract. */
function mayImport(workspace, allowed) {
  const others = ['app', 'contract', 'recognition', 'server', 'dev', 'test', 'bench'].filter(
    (name) => name !== workspace,
  );
  const barred = others.filter((name) => !allowed.includes(name));
  const patterns = [
    {
      regex: `^@inyeon/(${barred.join('|')})(/|$)`,
      message: `${workspace} must not depend on this workspace.`,
    },
    { regex: `^(\\.\\./)+(${others.join('|')})/`, message: 'Import another workspace by its package name.' },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import each icon from lucide-react-native/icons/; the root adds 2 MB.',
    },
  ];
  return { files: [`${workspace}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/.data/', 'app/android/', 'app/ios/']),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/client/**/*.{ts,tsx}'],
    extends: [expo.filter((config) => config.plugins?.['react-hooks'])],
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      complexity: ['error', 15],
      eqeqeq: ['error', 'smart'],
      'max-depth': ['error', 4],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 5],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines-per-function': ['error', { max: 90, skipBlankLines: true, skipComments: true }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry point hands stand-ins in.' },
      ],
    },
  },
  mayImport('contract', []),
  mayImport('recognition', ['contract']),
  mayImport('server', ['contract', 'recognition']),
  mayImport('app', ['contract']),
);
