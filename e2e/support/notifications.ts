import type { Locator, Page } from '@playwright/test';
import type { Session } from '../../dev/presetApp';
import type { ApiClient } from './ApiClient';

/** Has a new member answer a comment of `recipient` with each of `bodies`, oldest first. */
export async function postReplies(api: ApiClient, recipient: Session, bodies: string[]): Promise<void> {
  const author = await api.createAccount('member', 'Jonas Weidner');
  const { id: placeId } = await api.createApprovedPlace();
  const parent = await api.send<{ id: string }>('POST', '/comments', recipient, {
    placeId,
    body: 'What was this room?',
  });
  for (const body of bodies) {
    await api.send('POST', '/comments', author, { placeId, parentId: parent.id, body });
  }
}

export function getNotificationRow(page: Page, text: string): Locator {
  return page.getByRole('button', { name: text });
}

export async function insertBadgeNotifications(
  api: ApiClient,
  recipient: Session,
  rowCount: number,
): Promise<void> {
  await api.queryDatabase(
    `INSERT INTO notification (user_id, type, target_id, details)
     SELECT $1, 'badge', gen_random_uuid(), '{"badgeId": "timeKeeper"}' FROM generate_series(1, $2)`,
    [recipient.user.id, rowCount],
  );
}
