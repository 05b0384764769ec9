import type { PlaceSummary } from '../../api/generatedApi';
import type { BoundingBox } from '../../services/geo';

/** A complete download. */
export interface RegionVersion {
  id: string;
  placeCount: number;
  tileBytes: number;
  /** The places and their thumbnails. */
  placeBytes: number;
  maxZoom: number;
  /** In milliseconds since the epoch. */
  downloadedAt: number;
  /** A file of this version was missing at launch. */
  isIncomplete: boolean;
}

export type DownloadFailure = 'storageFull' | 'tooLarge' | 'unavailable';

export interface RegionDownload {
  versionId: string;
  /** The first queued download runs whenever the device is online. */
  status: 'queued' | 'paused' | DownloadFailure;
  placeCount: number;
  estimatedBytes: number;
  downloadedBytes: number;
}

/** During an update, a region has both a `version` and a `download`. */
export interface Region {
  id: string;
  name: string;
  bbox: BoundingBox;
  version: RegionVersion | null;
  download: RegionDownload | null;
}

export type DownloadedRegion = Region & { version: RegionVersion };

/** An entry of a version's index, which is all that the map, the list and search need. */
export interface IndexedPlace extends PlaceSummary {
  /** The page file that holds the whole place. */
  pageIndex: number;
}

export function isDownloaded(region: Region): region is DownloadedRegion {
  return region.version !== null;
}

export function getVersionBytes({ tileBytes, placeBytes }: RegionVersion): number {
  return tileBytes + placeBytes;
}
