import { beforeEach, describe, expect, it } from 'vitest';
import { createPlace, createProUser, createUser, insertRow } from './support/factories.js';
import { createExampleRequest, operations, sendRequest } from './support/operations.js';
import { createOwnedRows, PRIVATE_WORD } from './support/ownedRows.js';
import { OWNERSHIP_CASES, UNRESTRICTED_OPERATION_IDS } from './support/ownershipCases.js';
import { collectReplies, listMatchingOperationIds, sweptOperations } from './support/routeSweep.js';
import { getBody, setUpTestServer } from './support/testServer.js';

setUpTestServer();

const SWEEP_OPTIONS = { timeout: 300_000 };
const SWEEP_VARIANTS = [{}, { includesOptionalFields: true, isMarked: false }].map(variant => ({
  ...variant,
  q: PRIVATE_WORD,
  field: 'description',
  until: '2999-01-01T00:00:00Z',
}));
// These lists need a session, and show what every member contributed.
const COMMUNITY_OPERATION_IDS = ['listFeed', 'getLeaderboard', 'listChallenges'];

let owner;
let otherMember;
let publicPlace;

beforeEach(async () => {
  // Pro, so that no refusal is due to the tier.
  [owner, otherMember, publicPlace] = [await createUser(), await createProUser(), await createPlace()];
});

function takesId(operation) {
  const id = 'an-id';
  const request = createExampleRequest(operation, { id, sourceIds: id, includesOptionalFields: true });
  const hasTextInPath = operation.parameters?.some(
    ({ in: location, schema }) => location === 'path' && schema.type === 'string' && !schema.enum,
  );
  return hasTextInPath || JSON.stringify(request).includes(id);
}

async function getStatus(user, operationId, request) {
  const operation = operations.find(candidate => candidate.operationId === operationId);
  return (await sendRequest(user, operation, { query: {}, ...request })).status;
}

describe('a request with the id of an owned row', () => {
  it('is classified in ownershipCases.ts for every route outside the review', () => {
    const classifiedIds = new Set([
      ...OWNERSHIP_CASES.map(([operationId]) => operationId),
      ...Object.values(UNRESTRICTED_OPERATION_IDS).flat(),
    ]);

    const expectedOperations = operations
      .filter(operation => operation['x-access'] !== 'reviewer')
      .filter(takesId);

    expect(classifiedIds).toEqual(new Set(expectedOperations.map(operation => operation.operationId)));
  });

  it.each(OWNERSHIP_CASES)(
    '%s answers the owner with %i and another member with %i (%#)',
    async (operationId, ownerStatus, otherStatus, createRequest) => {
      const request = createRequest(await createOwnedRows(owner, publicPlace));

      expect({
        other: await getStatus(otherMember, operationId, request),
        owner: await getStatus(owner, operationId, request),
      }).toEqual({ other: otherStatus, owner: ownerStatus });
    },
  );

  it.each(
    OWNERSHIP_CASES.filter(([operationId]) =>
      /^(delete|change|regenerate|remove|reorder|add)Tour/.test(operationId),
    ),
  )(
    '%s is forbidden to a member who joined the tour',
    async (operationId, _ownerStatus, _otherStatus, createRequest) => {
      const rows = await createOwnedRows(owner, publicPlace);
      await insertRow('tour_member', { tourId: rows.tour.id, userId: otherMember.id });

      expect(await getStatus(otherMember, operationId, createRequest(rows))).toBe(403);
    },
  );
});

describe("a list of the caller's own rows", () => {
  const ownListOperations = operations.filter(
    operation =>
      operation.method === 'get' &&
      operation['x-access'] === 'member' &&
      !operation.path.includes('{id}') &&
      !COMMUNITY_OPERATION_IDS.includes(operation.operationId),
  );

  it.each(ownListOperations)("$path shows the owner's rows to the owner only", async operation => {
    const readReply = async user =>
      // A member's anonymousProToken changes each hour.
      (await collectReplies(user, [operation], [{}]))[0].text.replace(/"anonymousProToken\w*":"[^"]+"/g, '');
    const [ownerReply, otherReply] = [await readReply(owner), await readReply(otherMember)];

    await createOwnedRows(owner, publicPlace);

    expect(await readReply(owner)).not.toBe(ownerReply);
    expect(await readReply(otherMember)).toBe(otherReply);
  });
});

describe('another member who sends every id to every route', () => {
  it("receives none of the owner's private texts, photos or codes", SWEEP_OPTIONS, async () => {
    const { upload, pendingPlace, pendingPhotos, tour } = await createOwnedRows(owner, publicPlace);
    const mediaIds = [upload.id, pendingPlace.photos[0].mediaId, pendingPhotos.photos[0].mediaId];
    const privatePattern = new RegExp(
      [PRIVATE_WORD, owner.email, owner.inviteCode, tour.inviteCode, ...mediaIds].join('|'),
    );

    const replies = await collectReplies(otherMember, sweptOperations, SWEEP_VARIANTS);

    expect(listMatchingOperationIds(replies, privatePattern)).toEqual([]);
  });

  it("changes none of the owner's rows", SWEEP_OPTIONS, async () => {
    await createOwnedRows(owner, publicPlace);
    const { sections } = await getBody(owner, '/me/export');

    await collectReplies(otherMember, sweptOperations, SWEEP_VARIANTS);

    // A reply to the owner's comment adds a notification.
    expect((await getBody(owner, '/me/export')).sections).toMatchObject(
      Object.fromEntries(Object.entries(sections).map(([key, rows]) => [key, expect.arrayContaining(rows)])),
    );
  });
});
