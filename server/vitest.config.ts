import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    testTimeout: 60_000,
    // Each test starts its own server, and importing the modules again costs seconds a file.
    isolate: false,
  },
});
