import js from '@eslint/js';
import { flatConfigs as importConfigs } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

// Each directory of src/ may import only from the directories listed before it.
const LAYERS = [
  'core',
  'ui',
  'settings',
  'packs',
  'catalog',
  'alarms',
  'grill',
  'posture',
  'plans',
  'game',
  'app',
  'platform',
];

const restrictedZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(index + 1).map((laterLayer) => `./src/${laterLayer}`), './dev', './test'],
}));

export default defineConfig(
  { ignores: ['build', 'android', 'ios', 'vendor'] },
  js.configs.recommended,
  typescriptConfigs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,art,scripts}/**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // Services are closures; none of their functions reads `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended, importConfigs.typescript],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import-x/no-restricted-paths': ['error', { zones: restrictedZones }],
    },
  },
);
