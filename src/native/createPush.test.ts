import notifee, { EventType } from '@notifee/react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createPush, DEVICE_TOKEN_TIMEOUT_MS } from './createPush';
import type { Spec } from './specs/NativeRemotePushIOS';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { DEFAULT: 3 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const TAP = { notificationId: 'n1', isOpened: true };

function createRemotePush(): jest.Mocked<Spec> {
  return {
    getDeviceToken: jest.fn().mockResolvedValue('0a1b'),
    startMessageUpdates: jest.fn(),
    onMessage: jest.fn(),
  };
}

function emitBackgroundEvent(type: EventType): Promise<void> {
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.calls[0];
  return handleEvent({ type, detail: { notification: { id: 'n1' } } });
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.mocked(checkNotifications).mockResolvedValue({ status: 'denied', settings: {} });
  jest.mocked(requestNotifications).mockResolvedValue({ status: 'granted', settings: {} });
});
afterEach(() => jest.useRealTimers());

describe('registerDevice', () => {
  it('prompts, and returns the APNs token', async () => {
    const registration = await createPush(new FakeStorage(), createRemotePush()).registerDevice();

    expect(registration).toEqual({ permission: 'granted', apnsToken: '0a1b' });
  });

  it('returns no token after a refusal', async () => {
    jest.mocked(requestNotifications).mockResolvedValue({ status: 'blocked', settings: {} });

    const registration = await createPush(new FakeStorage(), createRemotePush()).registerDevice();

    expect(registration).toEqual({ permission: 'blocked', apnsToken: null });
  });

  it('returns no token without the APNs module', async () => {
    const registration = await createPush(new FakeStorage(), null).registerDevice();

    expect(registration).toEqual({ permission: 'granted', apnsToken: null });
  });

  it('rejects if APNs does not answer', async () => {
    jest.useFakeTimers();
    const remotePush = createRemotePush();
    remotePush.getDeviceToken.mockReturnValue(new Promise(() => {}));

    const outcome = createPush(new FakeStorage(), remotePush)
      .registerDevice()
      .catch(error => error.message);
    await jest.advanceTimersByTimeAsync(DEVICE_TOKEN_TIMEOUT_MS);

    expect(await outcome).toMatch('no device token');
  });
});

describe('onMessage', () => {
  it('delivers the remote tap that launched the app to the first listener', () => {
    const remotePush = createRemotePush();
    remotePush.startMessageUpdates.mockImplementation(() => remotePush.onMessage.mock.calls[0][0](TAP));
    const listener = jest.fn();

    createPush(new FakeStorage(), remotePush).onMessage(listener);

    expect(listener.mock.calls).toEqual([[TAP]]);
  });

  it('delivers a local tap once if it is both an event and the initial notification', async () => {
    const initialNotification = Promise.resolve({
      notification: { id: 'n1' },
      pressAction: { id: 'default' },
    });
    jest.mocked(notifee.getInitialNotification).mockReturnValue(initialNotification);
    const push = createPush(new FakeStorage(), null);
    await emitBackgroundEvent(EventType.PRESS);
    const listener = jest.fn();

    push.onMessage(listener);
    await initialNotification;

    expect(listener.mock.calls).toEqual([[TAP]]);
  });

  it('ignores a dismissal', async () => {
    const listener = jest.fn();
    createPush(new FakeStorage(), null).onMessage(listener);

    await emitBackgroundEvent(EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });
});

it('shows a local notification that opens the app', async () => {
  const notification = { notificationId: 'n1', title: 'Mara', body: 'replied', channelName: 'Activity' };

  await createPush(new FakeStorage(), null).showNotification(notification);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'n1',
      android: expect.objectContaining({ pressAction: { id: 'default' } }),
    }),
  );
});
