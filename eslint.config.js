const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const app = (...folders) => folders.map((folder) => `./src/${folder}`);
const backend = (...folders) => folders.map((folder) => `./backend/src/${folder}`);

// Imports run one way: screens -> hooks and store -> services -> domain; routes -> services -> db.
const zones = [
  { target: './domain', from: ['./src', './backend'] },
  { target: './src', from: './backend' },
  { target: './backend', from: './src' },
  {
    target: app('theme', 'utils'),
    from: app('screens', 'navigation', 'components', 'hooks', 'store', 'services'),
  },
  { target: app('services'), from: app('screens', 'navigation', 'components', 'hooks', 'store') },
  { target: app('store'), from: app('screens', 'navigation', 'components', 'hooks') },
  { target: app('hooks', 'components'), from: app('screens') },
  { target: app('components/ui'), from: ['./domain', ...app('navigation', 'hooks', 'store', 'services')] },
  { target: backend('db'), from: backend('services', 'routes', 'middleware', 'cli') },
  { target: backend('services'), from: backend('routes', 'middleware', 'cli') },
];

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', '.demo-data/', 'android/', 'ios/', 'test-results/', 'playwright-report/'] },
  expo,
  {
    // tsc already checks these, and they parse every imported package.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['*.{ts,tsx}', '{domain,src,backend}/**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // A phone cannot draw text outside <Text>, and neither Jest nor the web build says so.
      'no-restricted-syntax': [
        'error',
        ...['JSXText[value=/\\S|^ +$/]', 'JSXExpressionContainer > :matches(Literal, TemplateLiteral)'].map(
          (text) => ({
            selector: `JSXElement[openingElement.name.name!="Text"] > ${text}`,
            message: 'Put text inside <Text>.',
          }),
        ),
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*', 'node:*'] }],
    },
  },
  {
    files: ['*.js', '{backend,bench,e2e,plugins,scripts,tests}/**'],
    languageOptions: { globals: globals.node },
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  { files: ['public/*.js'], languageOptions: { globals: globals.serviceworker } },
  {
    files: ['tests/**'],
    languageOptions: { globals: globals.jest },
    // jest.mock factories may not use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
