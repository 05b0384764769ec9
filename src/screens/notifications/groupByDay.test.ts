import { createNotification } from '../../../dev/testing/notificationFixtures';
import { groupByDay } from './groupByDay';

function createAt(day: number, hour: number, dismissed = false) {
  return createNotification({ createdAt: new Date(2026, 2, day, hour, 30).toISOString(), dismissed });
}

it('starts a group at local midnight', () => {
  const items = groupByDay([createAt(2, 23), createAt(2, 0), createAt(1, 23)]);

  expect(items.map(item => item.type)).toEqual(['day', 'row', 'row', 'day', 'row']);
});

it('dismisses a heading only with all of its rows', () => {
  const items = groupByDay([createAt(2, 9), createAt(2, 8, true), createAt(1, 9, true)]);

  expect(items.filter(item => item.type === 'day')).toMatchObject([
    { isDismissed: false },
    { isDismissed: true },
  ]);
});
