import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

/** Tests that need more than the README's prerequisites. */
export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/**/*.faults.ts'],
    fileParallelism: false,
    passWithNoTests: true,
  },
});
