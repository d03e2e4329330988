import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name) => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@core': folder('core'), '@': folder('src') } },
  test: {
    include: ['{core,src,server,release,dev,test,bench}/**/*.test.ts'],
    testTimeout: 30_000,
    // Many tests wait on PostgreSQL, so no core is kept spare.
    maxWorkers: '100%',
  },
});
