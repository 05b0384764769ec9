import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../src/context.js';
import { deleteExpiredMediaJob } from '../src/modules/media/media.jobs.js';
import { lockOwnMediaIds } from '../src/modules/media/mediaReference.repository.js';
import { createMedia, createPhoto, createPlace, createUser } from './support/factories.js';
import { listStoredSizes, uploadImage } from './support/images.js';
import { queryRows, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

function advanceDays(dayCount) {
  return queryRows(sql`UPDATE media SET expires_at = expires_at - make_interval(days => ${dayCount})`);
}

/** Returns the ids of the remaining media. */
async function runCleanup() {
  await deleteExpiredMediaJob.runJob(testServer.context, {});
  return (await queryRows(sql`SELECT id FROM media`)).map(row => row.id);
}

async function createOldPhoto() {
  const photo = await createPhoto((await createPlace()).id);
  await advanceDays(8);
  await runCleanup();
  return photo;
}

async function createOldAvatar() {
  const user = await createUser();
  const media = await createMedia(user.id);
  await queryRows(sql`UPDATE app_user SET avatar_media_id = ${media.id} WHERE id = ${user.id}`);
  await advanceDays(8);
  await runCleanup();
  return media;
}

describe('media cleanup', () => {
  it('keeps an unattached upload after 6 days', async () => {
    const media = await createMedia((await createUser()).id);
    await advanceDays(6);

    expect(await runCleanup()).toEqual([media.id]);
  });

  it('deletes both files of an unattached upload after 8 days', async () => {
    const { body } = await uploadImage(await createUser());
    await advanceDays(8);

    await runCleanup();

    await expect.poll(() => listStoredSizes(body)).toEqual([]);
  });

  it('deletes more uploads than one batch holds', async () => {
    await queryRows(
      sql`INSERT INTO media (width, height, blurhash) SELECT 1, 1, '' FROM generate_series(1, 450)`,
    );
    await advanceDays(8);

    expect(await runCleanup()).toEqual([]);
  });

  it('keeps the media of a photo', async () => {
    const photo = await createOldPhoto();

    expect(await runCleanup()).toEqual([photo.mediaId]);
  });

  it('keeps the media of an avatar', async () => {
    const media = await createOldAvatar();

    expect(await runCleanup()).toEqual([media.id]);
  });

  it('deletes the media of a deleted photo', async () => {
    await createOldPhoto();
    await queryRows(sql`DELETE FROM photo`);

    expect(await runCleanup()).toEqual([]);
  });

  it('deletes the media of a removed avatar', async () => {
    await createOldAvatar();
    await queryRows(sql`UPDATE app_user SET avatar_media_id = NULL`);

    expect(await runCleanup()).toEqual([]);
  });

  it('deletes the photos and the avatar of a deleted account', async () => {
    await createOldPhoto();
    await createOldAvatar();
    await queryRows(sql`DELETE FROM app_user`);

    expect(await runCleanup()).toEqual([]);
  });

  it('keeps an expired upload that a transaction is attaching', async () => {
    const media = await createMedia((await createUser()).id);
    await advanceDays(8);

    const remainingIds = await runTransaction(testServer.context, async ({ database }) => {
      await lockOwnMediaIds(database, media.userId, [media.id]);
      return runCleanup();
    });

    expect(remainingIds).toEqual([media.id]);
  });
});
