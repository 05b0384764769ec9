import type { ImageSource } from '../../api/generatedApi';

export const REGIONS_DIRECTORY = 'regions';

export interface VersionKey {
  regionId: string;
  versionId: string;
}

export function getRegionDirectory(regionId: string): string {
  return `${REGIONS_DIRECTORY}/${regionId}`;
}

/** A thumbnail never changes, so the versions of a region share one directory of them. */
export function getThumbnailDirectory(regionId: string): string {
  return `${getRegionDirectory(regionId)}/thumbnails`;
}

export function getThumbnailPath(regionId: string, { thumbnailUrl }: ImageSource): string {
  return `${getThumbnailDirectory(regionId)}/${thumbnailUrl.slice(thumbnailUrl.lastIndexOf('/') + 1)}`;
}

export function getVersionsDirectory(regionId: string): string {
  return `${getRegionDirectory(regionId)}/versions`;
}

function getVersionDirectory({ regionId, versionId }: VersionKey): string {
  return `${getVersionsDirectory(regionId)}/${versionId}`;
}

/** Holds `{style}/{z}/{x}/{y}`. */
export function getTileDirectory(key: VersionKey): string {
  return `${getVersionDirectory(key)}/tiles`;
}

export function getPagePath(key: VersionKey, pageIndex: number): string {
  return `${getVersionDirectory(key)}/places/${pageIndex}.json`;
}

export function getIndexPath(key: VersionKey): string {
  return `${getVersionDirectory(key)}/index.json`;
}

/** Lists the path of every other file that the version needs. */
export function getManifestPath(key: VersionKey): string {
  return `${getVersionDirectory(key)}/manifest.json`;
}
