const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const { layerZones } = require('./scripts/lint/layers');
const { buildIsolationRules } = require('./scripts/lint/isolation');

const SHIPPED_FILES = ['index.ts', 'App.tsx', 'src/**/*.{js,jsx,mjs,cjs,ts,tsx}'];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^#[0-9a-f]{3,8}$|rgba?\\(/i]',
  message: 'Define colours in src/constants/palette.ts.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'test-results/**', 'android/**', 'ios/**'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: SHIPPED_FILES,
    // A comment in the source must not be able to disable the read-only rules.
    linterOptions: { noInlineConfig: true },
    rules: {
      ...buildIsolationRules({ extraSyntax: [COLOR_LITERAL] }),
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['src/constants/palette.ts'], rules: buildIsolationRules({}) },
  { files: ['src/gate/sendRequest.ts'], rules: buildIsolationRules({ extraPackages: ['axios'] }) },
  {
    files: ['src/services/publisherLinks.ts'],
    rules: buildIsolationRules({ extraPackages: ['expo-linking'] }),
  },
  {
    files: ['src/screens/addressForm/useAddressForm.ts'],
    rules: buildIsolationRules({ extraPackages: ['expo-clipboard'] }),
  },
]);
