import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createNotification, startNotificationApi } from '../../dev/testing/notificationFixtures';
import { renderApp } from '../../dev/testing/renderApp';
import type { Notification } from '../api/generatedApi';
import { pushRegistered, selectAlertedUntil } from '../store/notificationsSlice';
import { navigationRef } from './navigationRef';

const LATER_TIME = '2026-03-02T12:00:00.000Z';

/** Renders the app with the permission granted, after its first connection. */
async function renderConnectedApp(notifications: Notification[]) {
  const app = await renderApp(await startNotificationApi(notifications));
  app.services.push.permission = 'granted';
  act(() => app.services.realtime.emitConnect());
  await waitFor(() => expect(selectAlertedUntil(app.store.getState())).not.toBeNull());
  return app;
}

describe('a live event', () => {
  const notification = createNotification();

  async function emitLiveEvent() {
    const notifications: Notification[] = [];
    const { services } = await renderConnectedApp(notifications);
    notifications.push(notification);
    act(() => services.realtime.emitEvent({ name: 'notification:new', id: notification.id }));
    return services;
  }

  it('raises the unread count', async () => {
    await emitLiveEvent();

    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  it('shows an alert', async () => {
    const { push } = await emitLiveEvent();

    await waitFor(() =>
      expect(push.shownNotifications).toMatchObject([
        {
          notificationId: notification.id,
          title: 'New reply',
          body: 'Jonas Weidner replied: “The pay office.”',
        },
      ]),
    );
  });
});

it('alerts once for a missed notification, and not for those from before the sign-in', async () => {
  const notifications = [createNotification()];
  const { services } = await renderConnectedApp(notifications);
  const missed = createNotification({ createdAt: LATER_TIME });
  notifications.unshift(missed);

  act(() => {
    services.realtime.emitConnect();
    services.realtime.emitEvent({ name: 'notification:new', id: missed.id });
  });

  await screen.findByLabelText('Notifications, 2 unread');
  await waitFor(() =>
    expect(services.push.shownNotifications).toMatchObject([{ notificationId: missed.id }]),
  );
});

it('leaves missed notifications to APNs on a registered device', async () => {
  const notifications: Notification[] = [];
  const { services, store } = await renderConnectedApp(notifications);
  store.dispatch(pushRegistered({ hasRemotePush: true }));
  notifications.push(createNotification({ createdAt: LATER_TIME }));

  act(() => services.realtime.emitConnect());

  await screen.findByLabelText('Notifications, 1 unread');
  await waitFor(() => expect(selectAlertedUntil(store.getState())).toBe(Date.parse(LATER_TIME)));
  expect(services.push.shownNotifications).toEqual([]);
});

describe('a tap that launches the app', () => {
  const notification = createNotification({ type: 'approved', submissionType: 'place' });

  async function launchByTap(isReachable: boolean): Promise<void> {
    const { api, session } = await startNotificationApi([notification]);
    const services = createFakeServices();
    api.isReachable = isReachable;
    services.push.launchMessage = { notificationId: notification.id, isOpened: true };
    await renderApp({ api, session, services });
  }

  it('opens the target', async () => {
    await launchByTap(true);

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'PlaceDetail',
        params: { placeId: notification.place?.id },
      }),
    );
  });

  it('opens the list if the server is unreachable', async () => {
    await launchByTap(false);

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Notifications'));
  });
});
