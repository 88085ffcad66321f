const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const CLIENT = ['app', 'components', 'hooks', 'context', 'lib', 'constants', 'locales'];
const NEVER_SHIPPED = ['dev', 'test', 'e2e', 'bench', 'scripts'];
const TESTS = ['test/**', 'e2e/**', '**/*.test.*'];

/** What each folder may import besides itself and shared/. */
const MAY_IMPORT = {
  shared: [],
  server: [],
  constants: [],
  locales: [],
  lib: ['constants', 'locales'],
  hooks: ['context', 'lib', 'constants'],
  context: ['hooks', 'lib', 'constants'],
  components: ['hooks', 'context', 'lib', 'constants'],
  app: CLIENT,
  'index.ts': CLIENT,
};

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: [...CLIENT, 'server', ...NEVER_SHIPPED].filter(
    (folder) => folder !== target && !allowed.includes(folder),
  ),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', '**/*.generated.*']),
  expo,
  {
    rules: {
      // These parse every imported package, to find what the type checker finds anyway.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: [...CLIENT, 'server', 'shared'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    rules: { 'no-console': 'error', 'react/jsx-no-literals': 'error' },
  },
]);
