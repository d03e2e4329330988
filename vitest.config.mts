import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name) => fileURLToPath(new URL(name, import.meta.url));

const project = (name, folders, isolate) => ({
  extends: true,
  test: { name, include: [`${folders}/**/*.test.ts`], isolate },
});

export default defineConfig({
  resolve: { alias: { '@core': folder('core'), '@': folder('src') } },
  test: {
    testTimeout: 30_000,
    restoreMocks: true,
    // Many tests wait on PostgreSQL or mail, so there are more workers than cores.
    maxWorkers: availableParallelism() + 1,
    projects: [
      // Loading the server afresh for each file would take a third of the time.
      project('shared', '{core,server,release,dev,test,bench}', false),
      // These mock modules.
      project('isolated', 'src', true),
    ],
  },
});
