import { createClient } from './testServer.js';

export async function postComment(user, place, fields = {}) {
  const response = await createClient(user)
    .post('/comments')
    .send({ placeId: place.id, body: 'The roof was still whole last spring.', ...fields })
    .expect(200);
  return response.body;
}
