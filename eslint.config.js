const typescriptPlugin = require('@typescript-eslint/eslint-plugin');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const NETWORK_MESSAGE = 'The app makes no network request.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const SYSTEM_TIME_SELECTORS = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='Date']",
  "ImportDeclaration[source.value='@internationalized/date'] > ImportSpecifier[imported.name=/^(now|today)$/]",
];

module.exports = defineConfig([
  globalIgnores([
    '**/{.expo,dist}/',
    '{.cache,.stryker-tmp,android,ios,playwright-report,reports,test-results}/',
    'src/db/migrations/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': { typescript: true },
      // Parsing third-party packages for their exports would double the run time.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^use(Database|Range)Query$' }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptPlugin.configs['flat/recommended-type-checked']],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      // tsc checks namespace members.
      'import/namespace': 'off',
      // Callback props are declared as method signatures, which this rule takes for methods that use `this`.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
          checkGlobalObject: true,
        },
      ],
      'no-restricted-properties': ['error', { property: 'sendBeacon', message: NETWORK_MESSAGE }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'expo/fetch', message: NETWORK_MESSAGE },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Alert is a no-op in a browser. Use src/ui/dialog.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The barrel module bundles every icon. Import lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/adapters/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SYSTEM_TIME_SELECTORS.map((selector) => ({
          selector,
          message: 'Only the Clock adapter reads the system time.',
        })),
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
]);
