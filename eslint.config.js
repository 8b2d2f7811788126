const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const APP_DIRECTORY = './apps/mobile';
const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

/** A layer may import only the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['stores'],
  ['i18n', 'theme', 'utils'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((upperDirectory) => ({
      target: layer.map((directory) => `${APP_DIRECTORY}/${directory}`),
      from: `${APP_DIRECTORY}/${upperDirectory}`,
      except: upperDirectory === 'services' ? ['./api/types.ts'] : [],
      message: `Imports run one way: ${LAYERS.map((names) => names.join(', ')).join(' > ')}.`,
    })),
);

const releaseZone = {
  target: APP_DIRECTORY,
  from: ['./dev', './e2e', `${APP_DIRECTORY}/__tests__`],
  message: 'The released app must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.venv',
    '**/.expo',
    '**/dist',
    '.output',
    'apps/mobile/{android,ios}',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'dev/mobile/tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      // axios and fast-check document calls on their default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|webp)$'] }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, releaseZone] }],
    },
  },
  {
    // A `jest.mock` factory is hoisted above the imports, so it has to call `require`.
    files: ['**/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright fixtures receive a callback named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
]);
