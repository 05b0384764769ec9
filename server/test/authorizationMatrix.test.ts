import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createProUser, createReviewer, createUser } from './support/factories.js';
import { createExampleRequest, operations, sendRequest } from './support/operations.js';
import { setUpTestServer } from './support/testServer.js';

setUpTestServer();

const createCaller = {
  visitor: async () => undefined,
  revoked: async () => ({ token: 'revoked' }),
  member: () => createUser(),
  suspended: () => createUser({ suspendedAt: new Date() }),
  pro: () => createProUser(),
  reviewer: () => createReviewer(),
};

const REFUSALS_BY_ACCESS = {
  public: { revoked: 401 },
  anonymous: { revoked: 401 },
  member: { visitor: 401, revoked: 401 },
  contributor: { visitor: 401, revoked: 401, suspended: 403 },
  reviewer: { visitor: 401, revoked: 401, member: 403, suspended: 403, pro: 403 },
};

async function getRefusals(operation) {
  const refusals = {};
  for (const [callerName, createUserOfKind] of Object.entries(createCaller)) {
    const request = createExampleRequest(operation, { id: randomUUID() });
    const { status } = await sendRequest(await createUserOfKind(), operation, request);
    if (status === 401 || status === 403) {
      refusals[callerName] = status;
    }
  }
  return refusals;
}

describe('authorization', () => {
  it.each(operations)('$method $path refuses exactly the callers below its access level', async operation => {
    expect(await getRefusals(operation)).toEqual(REFUSALS_BY_ACCESS[operation['x-access']]);
  });

  it.each([
    [/^\/review\//, ['reviewer']],
    [/^\/(me|notifications)\b/, ['member', 'contributor']],
  ])('declares every path like %s with the access %j', (pathPattern, expectedLevels) => {
    const matches = operations.filter(operation => pathPattern.test(operation.path));

    expect(matches.filter(operation => !expectedLevels.includes(operation['x-access']))).toEqual([]);
  });
});
