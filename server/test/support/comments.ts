import { createUser, insertRow } from './factories.js';
import { createClient } from './testServer.js';

export async function postComment(user, place, fields = {}) {
  const response = await createClient(user)
    .post('/comments')
    .send({ placeId: place.id, body: 'The roof was still whole last spring.', ...fields })
    .expect(200);
  return response.body;
}

export function blockUser(user, blockedUser) {
  return insertRow('user_block', { userId: user.id, blockedUserId: blockedUser.id });
}

export function deleteComment(user, comment) {
  return createClient(user).delete(`/comments/${comment.id}`);
}

export async function hideComment(comment) {
  for (const reporter of [await createUser(), await createUser(), await createUser()]) {
    await createClient(reporter)
      .post('/reports')
      .send({ targetType: 'comment', targetId: comment.id, reason: 'spam' })
      .expect(200);
  }
}
