import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { postComment } from './support/comments.js';
import {
  createChallenge,
  createPhoto,
  createPlace,
  createReviewer,
  createUser,
  insertRow,
} from './support/factories.js';
import { addApprovedPhotos, postPlace, upholdNewReport } from './support/submissions.js';
import { createClient, getBody, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

function postReport(user, targetType, target) {
  return createClient(user).post('/reports').send({ targetType, targetId: target.id, reason: 'spam' });
}

async function createReportedComment(reporters) {
  const comment = await insertRow('comment', {
    placeId: (await createPlace()).id,
    userId: (await createUser()).id,
    body: 'Buy prints!',
  });
  await Promise.all(reporters.map(reporter => postReport(reporter, 'comment', comment).expect(200)));
  return comment;
}

function createUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => createUser()));
}

async function isHidden(comment) {
  return (await queryRows(sql`SELECT hidden FROM comment WHERE id = ${comment.id}`))[0].hidden;
}

async function postDecision(reportCaseId, action) {
  return createClient(await createReviewer())
    .post(`/review/reports/${reportCaseId}/decide`)
    .send({ action });
}

/** Returns the id of the report case. */
async function decideOpenReport(action) {
  const { items } = await getBody(await createReviewer(), '/review/queue?type=report');
  expect((await postDecision(items[0].id, action)).status).toBe(204);
  return items[0].id;
}

function findPhotoRows(place) {
  return queryRows(sql`SELECT status FROM photo WHERE place_id = ${place.id}`);
}

describe('POST /reports', () => {
  it('hides a comment that three members report', async () => {
    expect(await isHidden(await createReportedComment(await createUsers(3)))).toBe(true);
  });

  it('counts repeated reports of one member once', async () => {
    const [first, second] = await createUsers(2);

    expect(await isHidden(await createReportedComment([first, first, second]))).toBe(false);
  });

  it('does not let the same members hide a restored comment again', async () => {
    const reporters = await createUsers(3);
    const comment = await createReportedComment(reporters);
    await decideOpenReport('dismiss');

    await Promise.all(reporters.map(reporter => postReport(reporter, 'comment', comment)));

    expect(await isHidden(comment)).toBe(false);
  });

  it('groups the reports about one target in one queue item', async () => {
    await createReportedComment(await createUsers(2));

    const { items } = await getBody(await createReviewer(), '/review/queue');

    expect(items).toMatchObject([{ report: { reportCount: 2, comment: { body: 'Buy prints!' } } }]);
  });

  it('refuses an unknown target', async () => {
    expect((await postReport(await createUser(), 'photo', { id: crypto.randomUUID() })).status).toBe(404);
  });
});

describe('report decisions', () => {
  it('restores a hidden comment on dismissal', async () => {
    const comment = await createReportedComment(await createUsers(3));

    await decideOpenReport('dismiss');

    expect(await isHidden(comment)).toBe(false);
  });

  it('hides a comment when a single report is upheld', async () => {
    const comment = await createReportedComment(await createUsers(1));

    await decideOpenReport('uphold');

    expect(await isHidden(comment)).toBe(true);
  });

  it('hides a photo', async () => {
    const place = await createPlace();
    await postReport(await createUser(), 'photo', await createPhoto(place.id));

    await decideOpenReport('uphold');

    expect(await getBody(undefined, `/places/${place.id}`)).toMatchObject({ photos: [], cover: null });
  });

  it('hides a place', async () => {
    const place = await createPlace();
    await postReport(await createUser(), 'place', place);

    await decideOpenReport('uphold');

    expect((await createClient().get(`/places/${place.id}`)).status).toBe(404);
  });

  it('suspends a member from posting', async () => {
    const member = await createUser();
    await postReport(await createUser(), 'member', member);

    await decideOpenReport('uphold');

    expect((await postPlace(member)).body.error.fields).toEqual({ account: 'is suspended' });
  });

  it('lets a reinstated member post', async () => {
    const member = await createUser({ suspendedAt: new Date() });

    await createClient(await createReviewer())
      .post(`/review/members/${member.id}/suspension`)
      .send({ isSuspended: false });

    expect((await postPlace(member)).status).toBe(200);
  });

  it('writes the decision to the audit log', async () => {
    const comment = await createReportedComment(await createUsers(1));

    await decideOpenReport('dismiss');

    const { items } = await getBody(await createReviewer(), '/review/audit-log');
    expect(items).toMatchObject([
      { action: 'dismissReport', targetId: comment.id, reviewer: { displayName: 'Test Reviewer' } },
    ]);
  });
});

describe('hidden content', () => {
  it('restores a comment after its report is closed', async () => {
    const comment = await createReportedComment(await createUsers(1));

    await postDecision(await decideOpenReport('uphold'), 'restore');

    expect(await isHidden(comment)).toBe(false);
  });

  it('restores a photo', async () => {
    const place = await createPlace();
    const photo = await createPhoto(place.id);

    await postDecision(await upholdNewReport('photo', photo), 'restore');

    expect(await getBody(undefined, `/places/${place.id}`)).toMatchObject({
      photos: [{ id: photo.id }],
      photoCount: 1,
    });
  });

  it('restores a place with its approved photos only', async () => {
    const place = await createPlace();
    await createPhoto(place.id);
    const reportCaseId = await upholdNewReport('place', place);
    await createPhoto(place.id, { status: 'rejected' });

    await postDecision(reportCaseId, 'restore');

    expect(await getBody(undefined, `/places/${place.id}`)).toMatchObject({
      status: 'approved',
      photoCount: 1,
    });
  });

  it.each(['place', 'photo'])('reverses the XP of a %s while it is hidden', async targetType => {
    const owner = await createUser();
    const place = await createPlace({ submittedBy: owner.id });
    const target = targetType === 'place' ? place : await createPhoto(place.id, { userId: owner.id });
    await insertRow('xp_entry', {
      userId: owner.id,
      sourceType: targetType,
      sourceId: target.id,
      amount: 10,
    });

    const reportCaseId = await upholdNewReport(targetType, target);
    expect(await getBody(owner, '/me')).toMatchObject({ xp: 0 });
    await postDecision(reportCaseId, 'restore');

    expect(await getBody(owner, '/me')).toMatchObject({ xp: 10 });
  });

  it('returns the XP of the remaining comments on a restored place', async () => {
    const [user, place] = [await createUser(), await createPlace()];
    await postComment(user, place);
    const deletedComment = await postComment(user, place);
    await createClient(user).delete(`/comments/${deletedComment.id}`).expect(204);

    await postDecision(await upholdNewReport('place', place), 'restore');

    expect(await getBody(user, '/me')).toMatchObject({ xp: 2 });
  });

  it.each(['place', 'photo'])('returns the challenge reward of a restored %s', async targetType => {
    const [user, place] = [await createUser(), await createPlace()];
    await createChallenge([place]);
    const [photo] = await addApprovedPhotos(user, place);

    await postDecision(await upholdNewReport(targetType, targetType === 'place' ? place : photo), 'restore');

    expect(await getBody(user, '/me')).toMatchObject({ xp: 10 + 150 });
  });

  it.each(['place', 'photo'])('deletes the photo row when a hidden %s is removed', async targetType => {
    const place = await createPlace();
    const photo = await createPhoto(place.id);

    await postDecision(await upholdNewReport(targetType, targetType === 'place' ? place : photo), 'remove');

    expect(await findPhotoRows(place)).toEqual([]);
  });

  it('applies one of two concurrent restorations', async () => {
    const reportCaseId = await upholdNewReport('place', await createPlace());

    const responses = await Promise.all([
      postDecision(reportCaseId, 'restore'),
      postDecision(reportCaseId, 'restore'),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it('refuses to remove a comment', async () => {
    await createReportedComment(await createUsers(1));

    const response = await postDecision(await decideOpenReport('uphold'), 'remove');

    expect(response.body.error.fields).toHaveProperty('action');
  });

  it('links the audit entry to the report case', async () => {
    const reportCaseId = await upholdNewReport('place', await createPlace());

    const { items } = await getBody(await createReviewer(), '/review/audit-log');

    expect(items).toMatchObject([{ action: 'upholdReport', reportCaseId, isHidden: true }]);
  });
});
