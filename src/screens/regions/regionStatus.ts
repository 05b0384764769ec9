import type { DownloadFailure, Region } from '../../offline/regions/region';

export type RegionStatus =
  | 'ready'
  | 'incomplete'
  | 'downloading'
  | 'updating'
  | 'queued'
  | 'offline'
  | 'paused'
  | 'updateFailed'
  | DownloadFailure;

/** `isNext` is whether the region is first in the download queue. */
export function getRegionStatus(
  { version, download }: Region,
  isNext: boolean,
  isOnline: boolean,
): RegionStatus {
  if (!download) {
    return version?.isIncomplete ? 'incomplete' : 'ready';
  }
  if (download.status !== 'queued') {
    return download.status === 'unavailable' && version?.isIncomplete === false
      ? 'updateFailed'
      : download.status;
  }
  if (!isOnline) {
    return 'offline';
  }
  if (!isNext) {
    return 'queued';
  }
  return version ? 'updating' : 'downloading';
}
