import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { blockUser, deleteComment, hideComment, postComment } from './support/comments.js';
import { createPlace, createProUser, createUser } from './support/factories.js';
import { setUpLibreTranslateMock } from './support/libreTranslateMock.js';
import { createClient, queryRows, setUpTestServer } from './support/testServer.js';

const GERMAN_TEXT = 'Mein Großvater hat hier bis zur letzten Woche in der Nachtschicht gearbeitet.';

const mock = await setUpLibreTranslateMock();

setUpTestServer({ TRANSLATION_URL: mock.url, TRANSLATION_TIMEOUT_MS: '50000' });

async function createGermanComment(placeColumns = {}) {
  const author = await createProUser();
  return { ...(await postComment(author, await createPlace(placeColumns), { body: GERMAN_TEXT })), author };
}

function getTranslation(source, query = {}, client = createClient()) {
  return client.get('/translations').query({ sourceId: source.id, targetLang: 'en', ...query });
}

function getBatch(sources) {
  const sourceIds = sources.map(source => source.id).join(',');
  return createClient().get('/translations/batch').query({ sourceIds, field: 'body', targetLang: 'en' });
}

function failTranslations() {
  mock.respond = (_body, response) => response.status(500).json({ error: 'Cannot translate text' });
}

/** Keeps the mock from responding until the returned function is called. */
function holdResponses() {
  let releaseResponses;
  const release = new Promise(resolve => (releaseResponses = resolve));
  mock.respond = (body, response) => release.then(() => mock.translateText(body, response));
  return releaseResponses;
}

/** Every request that finds no cached translation consumes one point. */
async function countUncachedRequests() {
  const [{ points }] = await queryRows(
    sql`SELECT sum(points) AS points FROM rate_limit WHERE key LIKE 'uncached%'`,
  );
  return points;
}

describe('GET /translations', () => {
  it('translates a German comment to English', async () => {
    const { body } = await getTranslation(await createGermanComment());

    expect(body).toMatchObject({ text: `[en] ${GERMAN_TEXT}`, isTranslated: true, sourceLang: 'de' });
  });

  it('serves a second view from the cache', async () => {
    const comment = await createGermanComment();
    await getTranslation(comment);

    const { body } = await getTranslation(comment);

    expect([body.isTranslated, mock.requests.length]).toEqual([true, 1]);
  });

  it('does not call the translator for text in the target language', async () => {
    const { body } = await getTranslation(await createGermanComment(), { targetLang: 'de' });

    expect([body.text, body.isTranslated, mock.requests]).toEqual([GERMAN_TEXT, false, []]);
  });

  it('translates the description and the history of a place separately', async () => {
    const place = await createPlace({ description: 'A mine.', history: 'It flooded.', historyLang: 'en' });

    const description = await getTranslation(place, { targetLang: 'fr' });
    const history = await getTranslation(place, { targetLang: 'fr', field: 'history' });

    expect([description.body.text, history.body.text]).toEqual(['[fr] A mine.', '[fr] It flooded.']);
  });

  it('translates an edited text again', async () => {
    const place = await createPlace();
    await getTranslation(place, { targetLang: 'fr' });
    await queryRows(sql`UPDATE place SET description = 'A salt mine.' WHERE id = ${place.id}`);

    expect((await getTranslation(place, { targetLang: 'fr' })).body.text).toBe('[fr] A salt mine.');
  });
});

describe('failures', () => {
  it('returns the original', async () => {
    failTranslations();

    const { body } = await getTranslation(await createGermanComment());

    expect(body).toMatchObject({ text: GERMAN_TEXT, isTranslated: false });
  });

  it('does not repeat a failed call at once', async () => {
    const comment = await createGermanComment();
    failTranslations();

    await getTranslation(comment);
    await getTranslation(comment);

    expect(mock.requests).toHaveLength(1);
  });

  it.each(['failed', 'pending'])('calls again after the lease of a %s translation expires', async status => {
    const comment = await createGermanComment();
    failTranslations();
    await getTranslation(comment);
    await queryRows(sql`UPDATE translation SET status = ${status}, lease_expires_at = '2000-01-01'`);
    mock.respond = mock.translateText;

    expect((await getTranslation(comment)).body.isTranslated).toBe(true);
  });
});

describe('concurrency', () => {
  it('makes one call for fifty viewers', async () => {
    const comment = await createGermanComment();
    const releaseResponses = holdResponses();

    const responses = Promise.all(Array.from({ length: 50 }, () => getTranslation(comment)));
    await expect.poll(countUncachedRequests).toBe(50);
    releaseResponses();

    expect((await responses).filter(({ body }) => body.isTranslated)).toHaveLength(50);
    expect(mock.requests).toHaveLength(1);
  });

  it('lists comments while fifty viewers wait for the translator', async () => {
    const comment = await createGermanComment();
    const releaseResponses = holdResponses();
    const responses = Promise.all(Array.from({ length: 50 }, () => getTranslation(comment)));
    await expect.poll(countUncachedRequests).toBe(50);

    const list = await createClient().get(`/places/${comment.placeId}/comments`);
    releaseResponses();
    await responses;

    expect(list.body.items).toMatchObject([{ body: GERMAN_TEXT }]);
  });
});

describe('visibility', () => {
  it('requires Pro for a cached translation on a Pro-only place', async () => {
    const comment = await createGermanComment({ proOnly: true });
    await getTranslation(comment, {}, createClient(comment.author)).expect(200);

    expect((await getTranslation(comment)).status).toBe(402);
  });

  it('does not find the text of a pending place', async () => {
    expect((await getTranslation(await createPlace({ status: 'pending' }))).status).toBe(404);
  });

  it('does not find a hidden comment', async () => {
    const comment = await createGermanComment();
    await hideComment(comment);

    expect((await getTranslation(comment)).status).toBe(404);
  });

  it("does not find a blocked member's comment", async () => {
    const [comment, viewer] = [await createGermanComment(), await createUser()];
    await blockUser(viewer, comment.author);

    expect((await getTranslation(comment, {}, createClient(viewer))).status).toBe(404);
  });

  it('deletes the translations with the comment', async () => {
    const comment = await createGermanComment();
    await getTranslation(comment);

    await deleteComment(comment.author, comment);

    expect(await queryRows(sql`SELECT FROM translation`)).toEqual([]);
  });
});

describe('GET /translations/batch', () => {
  it('omits the sources that the viewer may not read', async () => {
    const [free, locked] = [await createGermanComment(), await createGermanComment({ proOnly: true })];

    const { body } = await getBatch([free, locked]);

    expect(body.items).toMatchObject([{ sourceId: free.id, isTranslated: true }]);
  });

  it('refuses more than 20 ids', async () => {
    const { body } = await getBatch(Array.from({ length: 21 }, () => ({ id: crypto.randomUUID() })));

    expect(body.error).toMatchObject({ code: 'validation', fields: { sourceIds: expect.any(String) } });
  });
});
