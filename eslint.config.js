const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from its own row and the rows below it.
const LAYERS = [
  ['src/app'],
  ['src/components'],
  ['src/hooks'],
  ['src/stores', 'src/services'],
  ['src/content', 'src/constants'],
  ['src/domain'],
  ['src/types'],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

// Metro does not tree-shake, so each of these indexes would add its whole package to the bundle.
const PACKAGE_INDEXES = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({ name, message: 'Import the submodule instead.', allowTypeImports: true }),
);

module.exports = defineConfig([
  globalIgnores(['server', 'build', 'dev/dist', 'ios', 'android', '**/.expo', 'src/types/api.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
        },
      ],
      // These rules parse every dependency to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,dev,modules}/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['src', 'index.tsx'], from: ['dev', 'test'] }] },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: PACKAGE_INDEXES }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }] },
  },
  {
    files: ['src/components/features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'Alert'],
          message: 'Use the component in components/ui.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/constants/colors.ts', 'src/components/illustrations/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}/]',
          message: 'Color literals belong in constants/colors.ts.',
        },
      ],
    },
  },
]);
