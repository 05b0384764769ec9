type ChangeAction = 'read' | 'dismiss';

/** Applies to one notification, or to all whose `createdAt` is at or before `until`. */
export type NotificationChange = { action: ChangeAction } & ({ id: string } | { until: string });

export type NotificationMatcher = (notification: { id: string; createdAt: string }) => boolean;

/** Returns a function that tells whether one of `changes` applies `action` to a notification. */
export function createChangeMatcher(
  changes: NotificationChange[],
  action: ChangeAction,
): NotificationMatcher {
  const ids = new Set<string>();
  let latestUntil = -Infinity;
  for (const change of changes.filter(candidate => candidate.action === action)) {
    if ('id' in change) {
      ids.add(change.id);
    } else {
      latestUntil = Math.max(latestUntil, Date.parse(change.until));
    }
  }
  return ({ id, createdAt }) => ids.has(id) || Date.parse(createdAt) <= latestUntil;
}
