import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: ['./src/database/tables/*.ts', './src/**/tables.ts'],
  out: './drizzle',
});
