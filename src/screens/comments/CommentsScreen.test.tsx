import { fireEvent, screen } from '@testing-library/react-native';
import type { InMemoryApi } from '../../../dev/api/startInMemoryApi';
import { createPlace, createSession } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/pressButton';
import { navigateTo, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/startTestApi';

let api: InMemoryApi;

function typeComment(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Add a comment'), text);
}

beforeEach(async () => {
  const place = createPlace();
  api = await startTestApi();
  api.places.set(place.id, place);
  api.overrides.get('/places/:id/comments', (_request, response) => {
    const items = [...api.comments.values()].map(comment => ({ ...comment, replies: [], replyCount: 0 }));
    response.json({ items, nextCursor: null });
  });
  await renderApp({ api, session: createSession() });
  navigateTo('Comments', { placeId: place.id });
  await screen.findByText('No comments yet');
});

it('posts a question', async () => {
  typeComment('When did it close?');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Post as a question' }));
  await pressButton('Send');
  await screen.findByRole('heading', { name: '1 comment' });

  expect([...api.comments.values()]).toMatchObject([{ kind: 'question', body: 'When did it close?' }]);
});

it('names the limit and disables Send for a text that is too long', () => {
  typeComment('a'.repeat(2001));

  expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('asks the author to reconsider entry instructions', async () => {
  typeComment('There is a hole in the fence.');
  await pressButton('Send');

  expect(await screen.findByText(/“hole in the fence”/)).toBeOnTheScreen();
  expect(api.comments.size).toBe(0);
});

it('returns the text of a refused comment to the composer', async () => {
  api.overrides.post('/comments', (_request, response) =>
    response.status(403).json({ error: { code: 'forbidden', message: 'account: is suspended' } }),
  );
  typeComment('The roof is gone.');
  await pressButton('Send');

  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  await screen.findByText('No comments yet');

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('The roof is gone.');
});
