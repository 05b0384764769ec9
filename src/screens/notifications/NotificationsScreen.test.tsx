import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { createNotification, startNotificationApi } from '../../../dev/testing/notificationFixtures';
import { navigateTo, renderApp } from '../../../dev/testing/renderApp';
import type { Notification } from '../../api/generatedApi';
import placeDetailTexts from '../../i18n/locales/en/placeDetail.json';
import { navigationRef } from '../../navigation/navigationRef';
import { selectQueueEntries } from '../../offline/queue/queueSlice';
import { userRefreshed } from '../../store/actions';
import * as actorAvatarModule from './components/ActorAvatar';
import { UNDO_PERIOD_MS } from './createUndoBatch';

async function renderList(notifications: Notification[]) {
  const { api, session } = await startNotificationApi(notifications);
  const app = await renderApp({ api, session });
  navigateTo('Notifications');
  await screen.findByRole('button', { name: 'Dismiss all' });
  return { ...app, api, session };
}

function createReplies(count: number): Notification[] {
  return Array.from({ length: count }, (_, index) =>
    createNotification({ replyExcerpt: `Room ${index + 1}.` }),
  );
}

// A query by label is much faster than one by role in a long list.
function dismissRow(label: RegExp): void {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName: 'dismiss' } });
}

async function swipeFirstRow(): Promise<void> {
  const { gesture } = screen
    .UNSAFE_getAllByType(GestureDetector)
    .filter(row => row.props.touchAction === 'pan-y')[0].props;
  fireGestureHandler(gesture, [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: -20 },
    { translationX: -400 },
    { translationX: -420 },
    { state: State.END, translationX: -420 },
  ]);
  await screen.findByText('Notification dismissed');
}

function waitUntilRemoved(label: RegExp): Promise<void> {
  return waitFor(() => expect(screen.queryAllByLabelText(label).length).toBe(0));
}

describe('rows', () => {
  it.each<[Partial<Notification>, RegExp, (notification: Notification) => object]>([
    [
      { type: 'reply' },
      /Jonas Weidner replied: “The pay office.”/,
      ({ place, targetId }) => ({ name: 'Comments', params: { placeId: place?.id, commentId: targetId } }),
    ],
    [
      { type: 'approved', submissionType: 'place', xp: 60 },
      /Jonas Weidner approved Brackwater Colliery.*\+60 XP/,
      ({ place }) => ({ name: 'PlaceDetail', params: { placeId: place?.id } }),
    ],
    [
      { type: 'rejected', submissionType: 'photos', rejectReason: 'unusable_photos' },
      /Jonas Weidner rejected your photos of Brackwater Colliery, The photos can’t be used/,
      ({ targetId }) => ({ name: 'MySubmissions', params: { submissionId: targetId } }),
    ],
    [
      { type: 'badge', badgeId: 'timeKeeper' },
      /You earned a new badge:\sTime Keeper/,
      () => ({ name: 'Achievements', params: { badgeId: 'timeKeeper' } }),
    ],
    [
      { type: 'tourJoin', tourTitle: 'Iron and Steam' },
      /Jonas Weidner joined your tour Iron and Steam/,
      ({ targetId }) => ({ name: 'TourDetail', params: { tourId: targetId } }),
    ],
  ])('words %j and opens its target', async (fields, label, getExpectedRoute) => {
    const notification = createNotification(fields);
    await renderList([notification]);

    fireEvent.press(screen.getByLabelText(label));

    await waitFor(() => expect(notification.isRead).toBe(true));
    expect(navigationRef.getCurrentRoute()).toMatchObject(getExpectedRoute(notification));
  });

  it("shows a reply in the viewer's language", async () => {
    const notification = createNotification({ replyExcerpt: 'Das Lohnbüro.', replyLang: 'de' });
    const { api, session } = await startNotificationApi([notification]);
    api.overrides.get('/translations/batch', (_request, response) =>
      response.json({
        items: [{ sourceId: notification.targetId, isTranslated: true, text: 'The pay office.' }],
      }),
    );
    await renderApp({ api, session });

    navigateTo('Notifications');

    expect(await screen.findByLabelText(/replied: “The pay office.”/)).toBeOnTheScreen();
  });

  it('shows a notice for a target that is gone', async () => {
    await renderList([createNotification({ isTargetGone: true, replyExcerpt: null, isRead: true })]);

    fireEvent.press(screen.getByLabelText(/replied to your comment/));

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute()?.name).toBe('Notifications');
  });

  it('marks all as read', async () => {
    const notifications = createReplies(2);
    await renderList(notifications);

    fireEvent.press(await screen.findByText('Mark all read'));

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
    await waitFor(() => expect(notifications.every(item => item.isRead)).toBe(true));
  });

  it('removes the cached rows and the count of a blocked author', async () => {
    const notifications = createReplies(2);
    const { api, session, store } = await renderList(notifications);
    await screen.findByText('2 new');
    api.isReachable = false;

    act(
      () =>
        void store.dispatch(userRefreshed({ ...session.user, blockedUserIds: [notifications[0].actor!.id] })),
    );

    expect(screen.queryByLabelText(/Room 1\./)).toBeNull();
    expect(screen.getByText('1 new')).toBeOnTheScreen();
  });
});

describe('dismissal', () => {
  it('stores only the swiped row', async () => {
    const notifications = createReplies(3);
    const { store } = await renderList(notifications);

    await swipeFirstRow();

    expect(selectQueueEntries(store.getState())).toMatchObject([
      { write: { change: { action: 'dismiss', id: notifications[0].id } } },
    ]);
  });

  it('triggers one haptic at the threshold', async () => {
    const { services } = await renderList(createReplies(1));

    await swipeFirstRow();

    expect(jest.mocked(services.haptics.triggerHaptic).mock.calls).toEqual([['impactMedium']]);
  });

  it('stays in effect after an offline restart and a stale list, and is sent', async () => {
    const notifications = createReplies(2);
    const { api, services } = await renderList(notifications);
    const staleList = JSON.stringify({ items: notifications, nextCursor: null });
    act(() => services.network.setOnline(false));
    dismissRow(/Room 1\./);
    await screen.findByText('Notification dismissed');
    screen.unmount();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + UNDO_PERIOD_MS);
    services.network.setOnline(true);
    api.overrides.get('/notifications', (_request, response) => void response.type('json').send(staleList));

    const { store } = await renderApp({ api, services });
    navigateTo('Notifications');

    await screen.findByLabelText(/Room 2\./);
    await waitFor(() => expect(selectQueueEntries(store.getState())).toEqual([]));
    expect(notifications[0].dismissed).toBe(true);
    expect(screen.queryByLabelText(/Room 1\./)).toBeNull();
  });

  it('keeps a notification that arrives after Dismiss all', async () => {
    const notifications = createReplies(2);
    const { services } = await renderList(notifications);
    fireEvent.press(screen.getByText('Dismiss all'));
    await screen.findByText('All quiet');

    notifications.unshift(createNotification({ createdAt: '2026-03-01T12:00:01.000Z' }));
    act(() => services.realtime.emitEvent({ name: 'notification:new', id: notifications[0].id }));

    await screen.findByLabelText(/The pay office/);
    expect(screen.queryByLabelText(/Room/)).toBeNull();
  });

  it('keeps the row and says so when the device cannot store the dismissal', async () => {
    const { services } = await renderList(createReplies(1));
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    dismissRow(/Room 1\./);

    await waitFor(() => expect(screen.getByLabelText(/Room 1\./)).toBeEnabled());
    expect(screen.getByText(placeDetailTexts.writeFailed.storage)).toBeOnTheScreen();
  });

  it('re-renders no other row of 500, also in the refetch that follows', async () => {
    const renderAvatar = jest.spyOn(actorAvatarModule, 'ActorAvatar');
    const notifications = createReplies(500);
    const [{ id, actor }] = notifications;
    const { services } = await renderList(notifications);
    await screen.findByText('99+ new');
    const otherActorIds = new Set(renderAvatar.mock.calls.map(([props]) => props.actor?.id));
    otherActorIds.delete(actor?.id);
    renderAvatar.mockClear();

    dismissRow(/Room 1\./);
    await waitUntilRemoved(/Room 1\./);
    notifications.splice(0, 1, createNotification({ replyExcerpt: 'Refetched.' }), createNotification());
    act(() => services.realtime.emitEvent({ name: 'notification:changed', id }));
    await screen.findByLabelText(/Refetched/);

    expect(otherActorIds.size).toBeGreaterThan(5);
    expect(renderAvatar.mock.calls.filter(([props]) => otherActorIds.has(props.actor?.id))).toEqual([]);
  });
});
