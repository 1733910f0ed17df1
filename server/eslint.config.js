import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const testFiles = ['**/tests/**', 'src/testing/**'];

/**
 * A module imports only the modules that precede it here. An unlisted module imports any of
 * these, and no module imports it.
 */
const moduleOrder = [
  // Identity and synchronization
  'auth',
  'members',
  'sync',
  'writes',
  // Subjects that features share
  'labels',
  'notifications',
  'activities',
  'calendars',
  'images',
  'sheets',
  'media',
  'attachments',
  // Features
  'posts',
  'tasks',
  'comments',
  'reminders',
  'calendars',
  'contacts',
  'projects',
  'invites',
  'roles',
  'trash',
  'account',
];
const modules = readdirSync(`${import.meta.dirname}/src/modules`);

function restrictImports(files, ...patterns) {
  const developmentCode = {
    group: ['**/dev/**', '**/testing/**'],
    message: 'Production code imports neither dev/ nor testing/.',
  };
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentCode, ...patterns] }] },
  };
}

function restrictModuleImports(name) {
  const index = moduleOrder.indexOf(name);
  const allowedNames = [name, ...(index === -1 ? moduleOrder : moduleOrder.slice(0, index))];
  const forbiddenNames = modules.filter(other => !allowedNames.includes(other));
  return restrictImports([`src/modules/${name}/**`], {
    regex: `^(\\.\\./)+(modules/)?(${forbiddenNames.join('|')})/`,
    message: `The imported module must precede "${name}" in moduleOrder (eslint.config.js).`,
  });
}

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
  restrictImports(['src/**']),
  restrictImports(
    ['src/{database,http,mail,pages,storage}/**', 'src/realtime/realtime.ts', 'src/policy.ts'],
    {
      group: ['**/modules/**'],
      message: 'The layers below src/modules import no module.',
    },
  ),
  modules.map(restrictModuleImports),
);
