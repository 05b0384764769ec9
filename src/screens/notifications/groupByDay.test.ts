import { createNotification } from '../../../dev/testing/notificationFixtures';
import { groupByDay } from './groupByDay';

function createNotificationAt(day: number, hour: number, dismissed = false) {
  return createNotification({ createdAt: new Date(2026, 2, day, hour, 30).toISOString(), dismissed });
}

it('starts a group at local midnight', () => {
  const items = groupByDay([
    createNotificationAt(2, 23),
    createNotificationAt(2, 0),
    createNotificationAt(1, 23),
  ]);

  expect(items.map(item => item.type)).toEqual(['day', 'row', 'row', 'day', 'row']);
});

it('dismisses a heading only with all of its rows', () => {
  const items = groupByDay([
    createNotificationAt(2, 9),
    createNotificationAt(2, 8, true),
    createNotificationAt(1, 9, true),
  ]);

  expect(items.filter(item => item.type === 'day')).toMatchObject([
    { isDismissed: false },
    { isDismissed: true },
  ]);
});
