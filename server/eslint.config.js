import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const testFiles = ['**/tests/**', 'src/testing/**'];

export default defineConfig(
  { ignores: ['dist', '.data'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.ts'],
    ignores: testFiles,
    extends: [typescript.configs.recommendedTypeChecked],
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
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/testing/**'],
              message: 'Production code imports neither dev/ nor testing/.',
            },
          ],
        },
      ],
    },
  },
);
