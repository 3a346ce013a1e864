const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Forbids `directories` of src/ from importing `higherLayers`, or anything outside src/. */
function restrictImports(directories, higherLayers) {
  const group = [...higherLayers.map((layer) => `@/${layer}/*`), '@test/*', '**/dev/*', '../../*'];
  return {
    files: directories.map((directory) => `src/${directory}`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group, message: 'Imports point one way. See docs/architecture.md.' }],
          paths: [{ name: '@expo/vector-icons', message: 'Use Icon, which bundles one font.' }],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'screenshots', '**/generated*.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript checks these, and each parses every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: { 'import/internal-regex': '^@(test)?/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  restrictImports(['*.tsx', 'navigation/**'], []),
  restrictImports(['modules/**'], ['navigation']),
  restrictImports(['components/**'], ['navigation', 'modules', 'store']),
  restrictImports(['store/**'], ['navigation', 'modules', 'components']),
  restrictImports(['services/**'], ['navigation', 'modules', 'components', 'store']),
  restrictImports(['theme/**', 'types/**'], ['navigation', 'modules', 'components', 'services']),
]);
