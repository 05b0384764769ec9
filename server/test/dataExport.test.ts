import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { MAX_SECTION_ROW_COUNT } from '../src/modules/account/export.service.js';
import { EXPORT_SECTIONS } from '../src/modules/account/exportSections.js';
import { postComment } from './support/comments.js';
import { createPhoto, createPlace, createUser, insertRow } from './support/factories.js';
import { createClient, getBody, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

/** The references to `app_user` that the export leaves out, with the reason. */
const EXEMPT_REFERENCES = {
  'feed_item.user_id': 'Derived from comments, places and photos',
  'idempotency_record.user_id': 'Short-lived copies of replies',
  'notification.actor_id': "Another member's notification",
  'photo_submission.reviewed_by': 'Exported as reviewActions',
  'place.reviewed_by': 'Exported as reviewActions',
  'place_update.reviewed_by': 'Exported as reviewActions',
  'report_case.user_id': 'Could identify the members who reported',
  'user_block.blocked_user_id': "Another member's private choice",
  'xp_total.user_id': 'Sums of xp_entry',
};

describe('GET /me/export', () => {
  it('exports or exempts every reference to app_user', async () => {
    const rows = await queryRows(sql`
      SELECT conrelid::regclass || '.' || attname AS reference
      FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
      WHERE confrelid = 'app_user'::regclass`);
    const exportedReferences = Object.values(EXPORT_SECTIONS).map(
      section => `${section.table}.${section.userColumn}`,
    );

    expect(['app_user.id', ...rows.map(row => row.reference)].toSorted()).toEqual(
      [...exportedReferences, ...Object.keys(EXEMPT_REFERENCES)].toSorted(),
    );
  });

  it("holds the member's account, comments and photo links", async () => {
    const [user, place] = [await createUser(), await createPlace()];
    const photo = await createPhoto(place.id, { userId: user.id });
    await postComment(user, place, { body: 'The roof fell in 2019.' });

    expect((await getBody(user, '/me/export')).sections).toMatchObject({
      account: [{ email: user.email }],
      comments: [{ body: 'The roof fell in 2019.', placeName: place.name }],
      photos: [{ url: expect.stringContaining(photo.mediaId) }],
    });
  });

  it("holds none of another member's rows", async () => {
    const [user, otherUser] = [await createUser(), await createUser()];
    await postComment(otherUser, await createPlace({ submittedBy: otherUser.id }));

    const { sections } = await getBody(user, '/me/export');

    expect(Object.keys(sections).filter(key => sections[key].length > 0)).toEqual(['account', 'sessions']);
  });

  it('omits the name of a place that is locked for the member', async () => {
    const [user, place] = [await createUser(), await createPlace({ proOnly: true })];
    await insertRow('rating', { userId: user.id, placeId: place.id, stars: 5 });

    const { sections } = await getBody(user, '/me/export');

    expect(sections.ratings).toEqual([{ placeId: place.id, stars: 5, updatedAt: expect.any(String) }]);
  });

  it('names a section that exceeds the row limit', async () => {
    const user = await createUser();
    await queryRows(sql`
      INSERT INTO disabled_notification_type (user_id, type)
      SELECT ${user.id}, generate_series(0, ${MAX_SECTION_ROW_COUNT}::integer)`);

    const { sections, truncatedSections } = await getBody(user, '/me/export');

    expect(truncatedSections).toEqual(['disabledNotificationTypes']);
    expect(sections.disabledNotificationTypes).toHaveLength(MAX_SECTION_ROW_COUNT);
  });

  it('refuses a fourth export in a row', async () => {
    const user = await createUser();

    const responses = await Promise.all([1, 2, 3, 4].map(() => createClient(user).get('/me/export')));

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 200, 200, 429]);
  });
});
