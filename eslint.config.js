const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Forbids `files` to import dev tooling or any of the `src/` directories in `higherLayers`. */
function restrictImports(files, higherLayers) {
  const patterns = [
    { regex: '(^|/)dev(/|$)|^@tests/', message: 'src/ must not import dev/ or tests/.' },
    { regex: '^(react-native-web|react-dom|leaflet)', message: 'Browser code belongs in dev/.' },
    { regex: '^lodash$', message: 'Import lodash/<name>: Metro would bundle all of lodash.' },
    ...higherLayers.map((layer) => ({
      regex: `^(@/|(\\.\\./)+)${layer}(/|$)`,
      message: `src/${layer} is a higher layer than this file.`,
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'ios/', 'android/', '**/schema.d.ts']),
  expoConfig,
  {
    // tsc reports the same faults, and these rules parse every imported package to find them.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // Declaration merging needs interfaces that only extend others.
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-empty-object-type': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // jest.mock factories are hoisted above imports, so they load modules with require.
    files: [...TEST_FILES, 'tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native renders a string only inside <Text>.',
        },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/features/**'], ['navigation']),
  restrictImports(['src/{components,hooks,providers}/**'], ['navigation', 'features']),
  restrictImports(['src/services/**'], ['navigation', 'features', 'providers']),
  restrictImports(
    ['src/{constants,locales,utils}/**'],
    ['navigation', 'features', 'providers', 'components', 'services'],
  ),
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage'] },
  },
]);
