import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{app,contract,recognition,server}/src/**/*.test.ts'] },
      },
      // The server keeps no state in its modules, so files can share them and skip loading them anew.
      { extends: true, test: { name: 'api', include: ['test/api/**/*.test.ts'], isolate: false } },
    ],
  },
});
