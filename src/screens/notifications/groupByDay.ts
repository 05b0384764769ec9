import { startOfDay } from 'date-fns/startOfDay';
import type { Notification } from '../../api/generatedApi';

interface DayItem {
  type: 'day';
  key: string;
  /** Local midnight, in epoch milliseconds. */
  dayStart: number;
  isDismissed: boolean;
}

interface RowItem {
  type: 'row';
  key: string;
  notification: Notification;
}

export type ListItem = DayItem | RowItem;

/** Puts a heading before the first of each day's `notifications`. It is dismissed with its last row. */
export function groupByDay(notifications: Notification[]): ListItem[] {
  const items: ListItem[] = [];
  let day: DayItem | undefined;
  for (const notification of notifications) {
    const dayStart = startOfDay(new Date(notification.createdAt)).getTime();
    if (day?.dayStart !== dayStart) {
      day = { type: 'day', key: String(dayStart), dayStart, isDismissed: true };
      items.push(day);
    }
    day.isDismissed &&= notification.dismissed;
    items.push({ type: 'row', key: notification.id, notification });
  }
  return items;
}
