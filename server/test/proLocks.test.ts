import { io } from 'socket.io-client';
import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished } from 'vitest';
import { postComment } from './support/comments.js';
import { createLockedPlace, listAllIds, SECRET_WORD } from './support/lockedPlace.js';
import { createExampleRequest, operations, sendRequest } from './support/operations.js';
import { queryRows, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

const TEST_OPTIONS = { timeout: 300_000 };
const AROUND_PLACE = {
  bbox: '12.8,52.2,13,52.3',
  lat: 52.26,
  lng: 12.92,
  radius: 25,
  q: SECRET_WORD,
  limit: 100,
};
const WITHIN_DUPLICATE_RADIUS = { lat: 52.2612, lng: 12.9229 };
const readOperations = operations.filter(operation => operation.method === 'get' || operation['x-anonymous']);
const writeOperations = operations.filter(operation => !readOperations.includes(operation));
// Writes that end the session or remove the member's links to the place come last.
const isDestructive = ({ method, path }) =>
  method === 'delete' || /sign-out|leave|withdraw|dismiss|blocks/.test(path);
const orderedOperations = [
  ...readOperations,
  ...writeOperations.filter(operation => !isDestructive(operation)),
  ...writeOperations.filter(isDestructive),
];

/** One request for each id, zoom and choice of optional fields that the operation takes. */
function listRequests(operation, ids, code) {
  const variants = [
    {},
    ...[4, 12].map(zoom => ({ zoom, includesOptionalFields: true })),
    { ...WITHIN_DUPLICATE_RADIUS, zoom: 18, includesOptionalFields: true },
  ];
  const filters = operation.method === 'get' ? '{}' : {};
  const requests = ids.flatMap(id =>
    variants.map(variant =>
      createExampleRequest(operation, {
        ...AROUND_PLACE,
        ...variant,
        id,
        sourceIds: id,
        code,
        filters,
        excludedPlaceIds: undefined,
        cursor: undefined,
      }),
    ),
  );
  return [...new Map(requests.map(request => [JSON.stringify(request), request])).values()];
}

async function collectReplies(user, selectedOperations, { tour }) {
  const ids = await listAllIds();
  const replies = [];
  for (const operation of selectedOperations) {
    for (const request of listRequests(operation, ids, tour.inviteCode)) {
      const response = await sendRequest(user, operation, request).responseType('blob');
      replies.push({ operationId: operation.operationId, request, text: response.body.toString() });
    }
  }
  return replies;
}

async function listLeakingOperationIds(user, selectedOperations, fixture) {
  const replies = await collectReplies(user, selectedOperations, fixture);
  return [
    ...new Set(
      replies.filter(reply => fixture.secretPattern.test(reply.text)).map(reply => reply.operationId),
    ),
  ];
}

describe('a Pro-only place', () => {
  it.each(['visitor', 'member'])(
    'shows a %s no name, text, photo or position on any route',
    TEST_OPTIONS,
    async caller => {
      const fixture = await createLockedPlace();

      expect(await listLeakingOperationIds(fixture[caller], orderedOperations, fixture)).toEqual([]);
    },
  );

  it(
    'is found by the same requests of a Pro member, which shows that they reach it',
    TEST_OPTIONS,
    async () => {
      const fixture = await createLockedPlace();
      // The landing page and the featured pair are absent, because they treat everyone as a visitor.
      const expectedIds = [
        'getPlace',
        'getMap',
        'queryMap',
        'listMapPlaces',
        'searchPlaces',
        'listComments',
        'listReplies',
        'listFeed',
        'getTranslation',
        'listNotifications',
        'listSubmissions',
        'listMarkedPlaces',
        'listChallenges',
        'getTour',
        'exportTour',
        'listRegionPlaces',
        'getPlaceSummary',
        'listDuplicatePlaces',
        'listDiscoverItems',
        'listTranslations',
        'getNotification',
        'listTours',
        'getMemberProfile',
        'listMemberPlaces',
        'listMemberPhotos',
        'exportData',
      ];
      const expectedOperations = readOperations.filter(operation =>
        expectedIds.includes(operation.operationId),
      );

      const operationIds = await listLeakingOperationIds(fixture.proMember, expectedOperations, fixture);

      expect(operationIds.sort()).toEqual(expectedIds.sort());
    },
  );

  it('changes no reply to a free member when it moves inside its tile', TEST_OPTIONS, async () => {
    const fixture = await createLockedPlace();
    const collectStableReplies = async () =>
      (await collectReplies(fixture.member, readOperations, fixture)).map(reply => ({
        ...reply,
        text: reply.text.replace(/"exportedAt":"[^"]+"/, ''),
      }));
    const repliesBefore = await collectStableReplies();

    // The new position is 15 m from the position of the requests, and the old one 265 m.
    await queryRows(sql`UPDATE place SET lat = 52.2601, lng = 12.9201 WHERE pro_only`);

    expect(await collectStableReplies()).toEqual(repliesBefore);
  });

  it.each(['visitor', 'member'])('sends a subscribed %s no socket event', async caller => {
    const fixture = await createLockedPlace();
    const socket = io(testServer.url, {
      transports: ['websocket'],
      auth: { token: fixture[caller]?.token },
      forceNew: true,
    });
    onTestFinished(() => void socket.disconnect());
    await socket.emitWithAck('place:subscribe', fixture.place.id);
    const eventIds = [];
    socket.onAny((_name, event) => eventIds.push(event.id));

    await postComment(fixture.owner, fixture.place);

    // Events arrive in order, so nothing else is on its way after this one.
    testServer.context.realtime.emitEvent(testServer.context.database, 'everyone', {
      name: 'feed:new',
      id: 'last',
    });
    await expect.poll(() => eventIds).toEqual(['last']);
  });
});
