import { beforeEach, describe, expect, it } from 'vitest';
import { createExpiringToken } from '../src/utils/expiringToken.js';
import { createPhoto, createPlace, createReviewer, createUser } from './support/factories.js';
import { downloadFile, uploadImage } from './support/images.js';
import { upholdNewReport } from './support/submissions.js';
import { createClient, getBody, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

let owner;
let media;
let targets;

beforeEach(async () => {
  owner = await createUser();
  media = (await uploadImage(owner)).body;
  const place = await createPlace({ submittedBy: owner.id });
  targets = { place, photo: await createPhoto(place.id, { userId: owner.id, mediaId: media.id }) };
});

/** Returns the path of the report case. */
async function hideTarget(targetType) {
  return `/review/reports/${await upholdNewReport(targetType, targets[targetType])}`;
}

async function decideReport(reportPath, action) {
  await createClient(await createReviewer())
    .post(`${reportPath}/decide`)
    .send({ action })
    .expect(204);
}

async function getStatuses({ url, thumbnailUrl }) {
  return [(await downloadFile(url)).status, (await downloadFile(thumbnailUrl)).status];
}

describe.each(['photo', 'place'])('the files of a hidden %s', targetType => {
  it('are not found at their earlier URLs', async () => {
    await hideTarget(targetType);

    expect(await getStatuses(media)).toEqual([404, 404]);
  });

  it("are served at the URLs in a reviewer's report case", async () => {
    const { report, place } = await getBody(await createReviewer(), await hideTarget(targetType));

    expect(await getStatuses(report.photo ?? place.photos[0])).toEqual([200, 200]);
  });

  it('are served again after a restoration', async () => {
    await decideReport(await hideTarget(targetType), 'restore');

    expect(await getStatuses(media)).toEqual([200, 200]);
  });

  it('stay not found between their removal and the cleanup job', async () => {
    await decideReport(await hideTarget(targetType), 'remove');

    expect(await getStatuses(media)).toEqual([404, 404]);
  });
});

describe('hidden media', () => {
  it('remains the cover of a hidden place for its submitter', async () => {
    await hideTarget('place');

    const { items } = await getBody(owner, '/me/submissions');

    expect(await getStatuses(items[0].place.cover)).toEqual([200, 200]);
  });

  it.each([
    ['an expired token', () => [media.id, Date.parse('2020-01-01')]],
    ['the token of other media', () => [crypto.randomUUID()]],
  ])('is not found with %s', async (_description, getTokenArguments) => {
    await hideTarget('photo');
    const { token } = createExpiringToken(testServer.context.config.TOKEN_SECRET, ...getTokenArguments());

    expect((await downloadFile(`${media.url}?token=${token}`)).status).toBe(404);
  });

  it('cannot be attached again by its uploader', async () => {
    await hideTarget('photo');

    const response = await createClient(owner).patch('/me').send({ avatarMediaId: media.id });

    expect(response.body.error.fields).toHaveProperty('avatarMediaId');
  });

  it('is served while a visible photo uses it too', async () => {
    await createPhoto((await createPlace()).id, { userId: owner.id, mediaId: media.id });

    await hideTarget('photo');

    expect(await getStatuses(media)).toEqual([200, 200]);
  });
});
