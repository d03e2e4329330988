const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/__tests__/**', 'test/**', '*.config.{ts,mts}'];

// Each folder, and the others that it may import.
const MAY_IMPORT = {
  core: [],
  src: ['core'],
  app: ['core', 'src'],
  'index.ts': ['core', 'src'],
  server: ['core'],
  release: ['core', 'server'],
  dev: ['core', 'src', 'app', 'server'],
  test: ['core', 'src', 'app', 'server', 'release', 'dev'],
  bench: ['core', 'src', 'app', 'server', 'release', 'dev', 'test'],
};

const directions = (alsoAllowed) => [
  'error',
  {
    zones: Object.entries(MAY_IMPORT).flatMap(([target, allowed]) =>
      Object.keys(MAY_IMPORT)
        .filter((from) => ![target, ...allowed, ...alsoAllowed].includes(from))
        .map((from) => ({ target, from, message: `${target} may not import ${from}.` })),
    ),
  },
];

module.exports = defineConfig(
  globalIgnores(['dist', '**/.expo', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': directions([]) },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // TypeScript checks these already, and they parse every dependency to do it.
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,src,core}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['node:*', 'react*', 'expo', 'expo-*'], message: 'core is pure.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "MemberExpression[object.name=/^Date(Time)?$/][property.name='now']",
          "MemberExpression[object.name='Math'][property.name='random']",
        ].map((selector) => ({ selector, message: 'core is handed its time and randomness.' })),
      ],
    },
  },
  {
    files: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': directions(['release', 'dev', 'test']) },
  },
);
