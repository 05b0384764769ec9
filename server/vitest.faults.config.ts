import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

// The API tests that need no stand-in or spy inside the server, and so can address another process.
const API_TESTS =
  'badges,idempotency,map,mapProFilters,marks,media,ratings,reports,review,reviewQueue,search,submissions,tours,users,visibility,xp';

/** Tests that need more than the README's prerequisites: PostgreSQL's programs and SeaweedFS. */
export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      { test: { ...baseConfig.test, name: 'faults', include: ['test/**/*.faults.ts'] } },
      {
        test: {
          ...baseConfig.test,
          name: 'scale-out',
          include: [`test/{${API_TESTS}}.test.ts`],
          globalSetup: ['test/support/globalSetup.ts', 'test/faults/startBucket.ts'],
        },
      },
    ],
  },
});
