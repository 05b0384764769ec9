import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

/** The tests that the scale-out run omits, with the reason. Any other test file runs there. */
const SINGLE_PROCESS_TESTS = {
  'test/{apns,translator}.test.ts': 'Calls an adapter without a server',
  'test/tiles/!(tileRoutes).test.ts': 'Calls the tile renderer and its caches without a server',
  'test/importFormats.test.ts': 'Calls the file readers and sends no request',
  'test/roomRefresh.test.ts': "Concerns one process's own sockets and sends no request",
  'test/seed.test.ts': 'Calls the development seed',
  'test/startup.test.ts': 'Starts job runners without a server',
};

/** Tests that need more than the README's prerequisites: PostgreSQL's programs and SeaweedFS. */
export default defineConfig({
  test: {
    maxWorkers: baseConfig.test?.maxWorkers,
    globalSetup: 'test/faults/buildServer.ts',
    projects: [
      { test: { ...baseConfig.test, name: 'faults', include: ['test/**/*.faults.ts'] } },
      {
        test: {
          ...baseConfig.test,
          name: 'scale-out',
          exclude: Object.keys(SINGLE_PROCESS_TESTS),
          globalSetup: ['test/support/globalSetup.ts', 'test/faults/startBucket.ts'],
        },
      },
    ],
  },
});
