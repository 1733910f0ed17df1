import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import prettier from 'eslint-config-prettier';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import imports from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/tests/**', 'e2e/**', 'dev/testing/**', 'bench/**', 'playwright.config.ts'];
const features = readdirSync(new URL('src/features', import.meta.url));

const importZones = [
  { target: 'src', from: ['dev', 'server', 'e2e'] },
  { target: 'src/shared', from: ['src/features', 'src/app'] },
  { target: 'src/features', from: 'src/app' },
  {
    target: ['src/app', 'src/features', 'src/shared/!(infrastructure)/**'],
    from: 'src/shared/infrastructure',
  },
  { target: 'src/features/projects', from: 'src/features', except: ['projects'] },
  ...features.map(feature => ({
    target: [
      'src/app',
      ...features.filter(other => other !== feature).map(other => `src/features/${other}`),
    ],
    from: `src/features/${feature}`,
    except: ['index.ts'],
  })),
];

export default defineConfig(
  { ignores: ['server', 'build', 'android', 'ios', 'src/shared/api/generated'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{js,mjs}', ...testFiles],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    plugins: { 'import-x': imports },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.3 MB of bytecode.',
        },
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>; Metro bundles the whole barrel.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({
          property,
          message: 'Hermes lacks this method.',
        })),
      ],
    },
  },
  prettier,
);
