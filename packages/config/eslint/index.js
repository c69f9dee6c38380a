import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

import { importDirection } from './import-direction.js';
import { phoneRules } from './phone-rules.js';

const TYPESCRIPT = ['**/*.{ts,tsx}'];
const PRODUCT = ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/mobile/app/**/*.{ts,tsx}'];
const TESTS = ['**/*.{test,spec}.*', '**/testing/**', '**/testing.*', '**/__mocks__/**'];

// These parse every imported library, which is slow, and tsc reports the same faults.
const LEFT_TO_TSC = [
  'export',
  'named',
  'namespace',
  'no-named-as-default',
  'no-named-as-default-member',
  'no-unresolved',
];

/** @type {(prefix: string, names: string[]) => import('eslint').Linter.RulesRecord} */
const switchOff = (prefix, names) => Object.fromEntries(names.map((name) => [prefix + name, 'off']));

const hookRules = Object.keys(
  expo.find((part) => part.plugins?.['react-hooks'])?.plugins?.['react-hooks']?.rules ?? {},
);

/**
 * The lint rules of the whole workspace, whose folder is `root`.
 * @type {(root: string) => import('eslint').Linter.Config[]}
 */
export const workspaceRules = (root) =>
  defineConfig(
    globalIgnores([
      '{.cache,data}/',
      '**/{.expo,dist,playwright-report,test-results}/',
      'apps/mobile/{android,ios}/',
      'apps/server/reference/',
    ]),
    expo,
    {
      linterOptions: { reportUnusedDisableDirectives: 'error' },
      settings: { react: { version: '19' } },
      rules: switchOff('import/', LEFT_TO_TSC),
    },
    {
      // Playwright's fixtures call a function named `use`, which is no hook.
      ignores: ['apps/mobile/**', 'packages/ui/**'],
      rules: switchOff('react-hooks/', hookRules),
    },
    {
      files: ['**/*.{js,cjs,mjs}'],
      languageOptions: { ecmaVersion: 'latest', globals: { __dirname: false, Buffer: false, jest: false } },
    },
    {
      files: TYPESCRIPT,
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-redeclare': 'off',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: TYPESCRIPT,
      ignores: TESTS,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: PRODUCT,
      ignores: TESTS,
      plugins: { companion: { rules: { 'import-direction': importDirection(root) } } },
      languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
      rules: {
        'companion/import-direction': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      },
    },
    phoneRules(TESTS),
    {
      files: TESTS,
      rules: {
        // Jest's mocks are set up between imports, and their factories can only `require`.
        '@typescript-eslint/no-require-imports': 'off',
        'import/first': 'off',
        'no-restricted-syntax': [
          'error',
          {
            selector: 'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(fixme|only|skip|todo)$/]',
            message: 'Every test runs.',
          },
        ],
      },
    },
  );
