import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', '*.config.{ts,mts}'];

function forbidWorkspaces(workspace, forbiddenWorkspaces) {
  const group = forbiddenWorkspaces.flatMap((name) => [`@keel/${name}`, `**/../${name}/**`]);
  const message = `${workspace} must not import ${forbiddenWorkspaces.join(' or ')}.`;
  return {
    files: [`${workspace}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '{app,dev}/{android,ios}', 'dev/.data', 'test-results']),
  expoConfig,
  {
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Playwright fixtures call a parameter named `use`, and Node reads the environment at run time.
    ignores: ['app/**', 'dev/app/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  { files: ['dev/app/index.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{app,core}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['date-fns', 'es-toolkit'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the function by its subpath, because Metro bundles the whole index.',
        })),
      ],
    },
  },
  forbidWorkspaces('core', ['app', 'functions', 'dev']),
  forbidWorkspaces('app', ['functions', 'dev']),
  forbidWorkspaces('functions', ['app', 'dev']),
);
