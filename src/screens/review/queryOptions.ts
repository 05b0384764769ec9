/** Other reviewers change the queue, so a cached result is never trusted. */
export const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };
