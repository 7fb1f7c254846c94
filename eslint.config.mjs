import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const HERMES_INTL_MESSAGE =
  'Hermes lacks most of Intl, and its output varies with the OS. Use @/shared/format.';

const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    'functions/lib',
    'dev/state',
    'scratch',
    'test-results',
  ]),
  { extends: [typescriptEslint.configs.recommended], files: ['**/*.{ts,tsx,mts}'] },
  {
    extends: [expoConfig],
    files: ['{mobile,console,dev/app,dev/console,dev/desk}/**/*.{js,ts,tsx}'],
    // The compiler checks the same, and these rules parse every imported package.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
    },
  },
  {
    // A write that nobody awaits can miss its transaction, so the server gets type-aware rules.
    files: ['functions/src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['{mobile,domain}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', { name: 'Intl', message: HERMES_INTL_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
          property,
          message: HERMES_INTL_MESSAGE,
        })),
      ],
    },
  },
  {
    // Each of these works in Chromium, where the app is tested, and fails on a phone.
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: HERMES_INTL_MESSAGE },
        ...BROWSER_GLOBALS,
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'iOS cannot show two modals at once. Use Dialog or FullScreenModal.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement[openingElement.name.name!="Text"] > JSXText[value=/\\S/]',
          message: 'A string must be inside <Text>.',
        },
        {
          selector:
            'JSXExpressionContainer > LogicalExpression[operator="&&"][left.property.name="length"]',
          message: 'A length of 0 is rendered outside <Text>. Compare it with 0.',
        },
      ],
    },
  },
);
