const { defineConfig, globalIgnores } = require('eslint/config')
const reactHooks = require('eslint-plugin-react-hooks')
const typescript = require('typescript-eslint')

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import dev/.' }
const RELATIVE_IMPORTS = { group: ['./*', '../*'], message: 'Import through @/.' }

/** Imports go one way: screens, then components and hooks, then stores, then services. */
const forbidLayers = (directories, forbiddenLayers) => ({
  files: directories.map((directory) => `mobile/${directory}/**/*.{ts,tsx}`),
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          DEV_IMPORTS,
          RELATIVE_IMPORTS,
          ...forbiddenLayers.map((layer) => ({
            group: [`@/${layer}/*`],
            message: `This layer must not import ${layer}.`,
          })),
        ],
      },
    ],
  },
})

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.venv', '**/.expo', '**/*.generated.ts', 'test-results']),
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.js', 'mobile/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', '__DEV__'] },
  },
  forbidLayers(['screens', 'navigation', 'device'], []),
  forbidLayers(['components', 'hooks'], ['screens']),
  forbidLayers(['stores'], ['screens', 'navigation', 'components', 'hooks']),
  forbidLayers(
    ['services', 'models', 'pdf', 'utils', 'config', 'lang'],
    ['screens', 'navigation', 'components', 'hooks', 'stores'],
  ),
)
