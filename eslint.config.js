import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const matchTables =
  'matches|match_?sides|join_?requests|results|no_?show_?reports|ratings|late_?cancels';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '.runtime/',
    '.cache/',
    'test-results/',
    'app/android/',
    'app/ios/',
  ]),
  js.configs.recommended,
  {files: ['{app,console,client/src}/**/*.{ts,tsx}'], extends: [reactNative]},
  {files: ['**/*.{ts,mts,tsx}'], extends: [typescript.configs.recommended]},
  {files: ['**/*.{js,mjs,cjs}'], languageOptions: {globals: globals.node}},
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', 350],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  {
    files: ['backend/src/**/*.ts'],
    ignores: ['backend/src/matches/store.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          `CallExpression[callee.property.name=/^(insert|update|delete)$/] > Identifier[name=/^(${matchTables})$/i]`,
          `TemplateElement[value.raw=/(insert into|update|delete from) (${matchTables})\\b/i]`,
        ].map(selector => ({
          selector,
          message:
            'Change a match with a command: matches/store.ts is the only writer.',
        })),
      ],
    },
  },
  {
    files: ['core/src/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now', message: 'Pass the time in.'},
      ],
    },
  },
);
