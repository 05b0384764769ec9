import { useNavigation, useRoute } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { measureScreen } from '../../../dev/testing/measureScreen';
import { createNotification, startNotificationApi } from '../../../dev/testing/notificationFixtures';
import { NotificationsScreen } from './NotificationsScreen';

const FIRST_ROW_LABEL = /Room 0\./;

function RoutedNotificationsScreen() {
  return <NotificationsScreen route={useRoute()} navigation={useNavigation()} />;
}

async function measureNotifications(interact?: () => Promise<void>): Promise<void> {
  const notifications = Array.from({ length: 9 }, (_, index) =>
    createNotification({ replyExcerpt: `Room ${index}.` }),
  );
  const { api, session } = await startNotificationApi(notifications);
  // Every run starts with the same rows.
  api.overrides.post('/notifications/:id/dismiss', (_request, response) => void response.sendStatus(204));
  await measureScreen(<RoutedNotificationsScreen />, {
    api,
    session,
    loadedContent: { label: FIRST_ROW_LABEL },
    interact,
  });
}

test('Notifications: open', () => measureNotifications());

test('Notifications: open and dismiss a row', () =>
  measureNotifications(async () => {
    fireEvent(screen.getByLabelText(FIRST_ROW_LABEL), 'accessibilityAction', {
      nativeEvent: { actionName: 'dismiss' },
    });
    await waitFor(() => expect(screen.queryAllByLabelText(FIRST_ROW_LABEL).length).toBe(0));
  }));
