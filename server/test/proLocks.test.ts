import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { postComment } from './support/comments.js';
import { createLockedPlace, SECRET_WORD } from './support/lockedPlace.js';
import {
  collectReplies,
  listMatchingOperationIds,
  readOperations,
  sweptOperations,
} from './support/routeSweep.js';
import { collectEventNames, connectSocket } from './support/sockets.js';
import { queryRows, setUpTestServer } from './support/testServer.js';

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
/** One variant for each zoom and choice of optional fields. */
function listVariants({ tour }) {
  return [
    {},
    ...[4, 12].map(zoom => ({ zoom, includesOptionalFields: true })),
    { ...WITHIN_DUPLICATE_RADIUS, zoom: 18, includesOptionalFields: true },
  ].map(variant => ({ ...AROUND_PLACE, ...variant, code: tour.inviteCode }));
}

async function listLeakingOperationIds(user, selectedOperations, fixture) {
  const replies = await collectReplies(user, selectedOperations, listVariants(fixture));
  return listMatchingOperationIds(replies, fixture.secretPattern);
}

describe('a Pro-only place', () => {
  it.each(['visitor', 'member'])(
    'shows a %s no name, text, photo or position on any route',
    TEST_OPTIONS,
    async caller => {
      const fixture = await createLockedPlace();

      expect(await listLeakingOperationIds(fixture[caller], sweptOperations, fixture)).toEqual([]);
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
    // The weekly leaderboard could start a new week between the two runs.
    const stableOperations = readOperations.filter(operation => operation.operationId !== 'getLeaderboard');
    const collectStableReplies = () =>
      collectReplies(fixture.member, stableOperations, listVariants(fixture));
    const repliesBefore = await collectStableReplies();

    // The new position is 15 m from the position of the requests, and the old one 265 m.
    await queryRows(sql`UPDATE place SET lat = 52.2601, lng = 12.9201 WHERE pro_only`);

    expect(await collectStableReplies()).toEqual(repliesBefore);
  });

  it.each(['visitor', 'member'])('sends a subscribed %s no socket event', async caller => {
    const fixture = await createLockedPlace();
    const socket = await connectSocket(fixture[caller]?.token);
    await socket.emitWithAck('place:subscribe', fixture.place.id);

    expect(await collectEventNames(socket, () => postComment(fixture.owner, fixture.place))).toEqual([]);
  });
});
