import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import missingInHermes from './app/missingInHermes.cjs';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'app/tests/**'];
const CONFIG_FILES = ['**/*.config.ts', '**/*.{js,cjs,mts}'];

/** Forbids the source of `directory` to import the named top-level directories. */
function restrictImports(directory, forbiddenDirectories, patterns = []) {
  const names = forbiddenDirectories.join('|');
  return {
    files: [`${directory}/**`],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(@sagitta/|(\\.\\./)+)(${names})(/|$)`,
              message: `${directory} must not import ${forbiddenDirectories.join(', ')}.`,
            },
            ...patterns,
          ],
        },
      ],
    },
  };
}

/** Forbids code that runs on a phone to use what only browsers and Node have. */
function restrictToHermes() {
  const message = 'Hermes lacks it. Use it only in a .web file.';
  const paths = [
    ...missingInHermes,
    'Buffer',
    'document',
    'localStorage',
    'navigator',
    'sessionStorage',
    'window',
  ].map((path) => path.split('.'));
  return {
    files: ['app/src/**', 'core/src/**'],
    ignores: [
      ...TEST_FILES,
      '**/*.web.*',
      'app/src/**/{dom,linkPage,tiptap}/**',
      'app/src/**/{CanvasRenderer,registerServiceWorker}.ts',
    ],
    rules: {
      'no-restricted-globals': [
        'error',
        ...paths
          .filter((names) => names.length === 1)
          .map(([name]) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...paths
          .filter((names) => names.length > 1)
          .map((names) => ({
            ...(!names.includes('prototype') && { object: names[0] }),
            property: names.at(-1),
            message,
          })),
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'app/{dist,.expo,android,ios}',
    'gateway/dist',
    '.data',
    'test-results',
    'playwright-report',
  ]),
  { files: ['app/**'], extends: [expoConfig] },
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/array-type': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {
          argsIgnorePattern: '^_',
          ignoreUsingDeclarations: true,
          ignoreRestSiblings: true,
        },
      ],
      // The type checker covers these, and they parse every dependency.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports(
    'core',
    ['app', 'server', 'gateway', 'dev', 'tests', 'bench'],
    [{ regex: '^node:', message: 'core also runs in browsers and on Hermes.' }],
  ),
  restrictImports('server', ['app', 'gateway', 'dev', 'tests', 'bench']),
  restrictImports(
    'app',
    ['server', 'gateway', 'dev', 'tests', 'bench'],
    [
      {
        regex: '^lucide-react-native$',
        allowTypeImports: true,
        message:
          'Import lucide-react-native/icons/<name>: the index is 2.3 MB.',
      },
    ],
  ),
  restrictToHermes(),
  restrictImports('gateway', ['app', 'server', 'dev', 'tests', 'bench']),
  restrictImports('dev', ['app', 'tests', 'bench']),
  {
    files: [...TEST_FILES, ...CONFIG_FILES],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: {
      globals: { ...globals.node, ...globals.browser },
      parserOptions: { lib: ['esnext'] },
    },
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message:
            'fc.assert returns a promise; without await, a failing property passes.',
        },
      ],
      // The compiler doesn't check these files.
      'no-undef': 'error',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['app/tests/**'], languageOptions: { globals: globals.jest } },
);
