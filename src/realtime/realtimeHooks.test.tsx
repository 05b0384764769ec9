import { act } from '@testing-library/react-native';
import { createProSession, createSession } from '../../dev/testing/factories';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { userRefreshed } from '../store/actions';
import { signOut } from '../store/sessionThunks';
import { useRealtimeEvent, useRealtimePlace } from './realtimeHooks';

function CommentProbe({ onComment }: { onComment(): void }): null {
  useRealtimePlace('mill');
  useRealtimeEvent('comment:new', onComment);
  return null;
}

it('calls the listener only for its event name', async () => {
  const onComment = jest.fn();
  const { services } = await renderWithProviders(<CommentProbe onComment={onComment} />);
  const event = { name: 'comment:new', id: 'comment', placeId: 'mill' } as const;

  act(() => {
    services.realtime.emitEvent({ name: 'feed:new', id: 'item' });
    services.realtime.emitEvent(event);
  });

  expect(onComment.mock.calls).toEqual([[event]]);
});

it('replaces the connection of a member who signs out', async () => {
  const { services, store } = await renderWithProviders(<CommentProbe onComment={jest.fn()} />, {
    session: createSession(),
  });

  await act(() => store.dispatch(signOut()));

  expect([...services.realtime.connections]).toMatchObject([{ sessionToken: null }]);
});

it('replaces the connection of a member who becomes Pro', async () => {
  const session = createSession();
  const { services, store } = await renderWithProviders(<CommentProbe onComment={jest.fn()} />, { session });
  const [freeConnection] = services.realtime.connections;

  await act(async () => store.dispatch(userRefreshed(createProSession({ id: session.user.id }).user)));

  expect(services.realtime.connections.has(freeConnection)).toBe(false);
  expect([...services.realtime.connections]).toMatchObject([{ sessionToken: session.token }]);
});
