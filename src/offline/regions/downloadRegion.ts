import { getErrorCode } from '../../api/apiError';
import type { RegionEstimate } from '../../api/generatedApi';
import { formatBbox } from '../../utils/geo/bbox';
import { requestData, type DownloadContext } from './downloadContext';
import { downloadFiles } from './downloadFiles';
import { downloadPlaces } from './downloadPlaces';
import type { Region, RegionDownload, RegionVersion } from './region';
import { getManifestPath, getTileDirectory, type VersionKey } from './regionPaths';
import { createEstimateRequest } from './regionRequests';
import { downloadChanged, downloadCompleted } from './regionsSlice';

/** Covers an estimate that is too low, and leaves the system some room. */
const FREE_SPACE_FACTOR = 1.25;

export function hasEnoughSpace(freeBytes: number, downloadBytes: number): boolean {
  return freeBytes >= downloadBytes * FREE_SPACE_FACTOR;
}

async function downloadVersion(
  context: DownloadContext,
  key: VersionKey,
  bbox: string,
  { tileKeys, maxZoom }: RegionEstimate,
): Promise<RegionVersion> {
  const { apiUrl, files } = context.services;
  const reportProgress = (downloadedBytes: number): void => {
    context.dispatch(downloadChanged({ versionId: key.versionId, downloadedBytes }));
  };
  const tiles = tileKeys.map(tileKey => ({
    url: `${apiUrl}/tiles/${tileKey}`,
    path: `${getTileDirectory(key)}/${tileKey}`,
  }));

  const places = await downloadPlaces(context, key, bbox);
  const thumbnailBytes = await downloadFiles(context, places.thumbnails, byteCount =>
    reportProgress(places.byteCount + byteCount),
  );
  const placeBytes = places.byteCount + thumbnailBytes;
  const tileBytes = await downloadFiles(context, tiles, byteCount => reportProgress(placeBytes + byteCount));
  const paths = [...places.paths, ...[...places.thumbnails, ...tiles].map(file => file.path)];
  await files.writeText(getManifestPath(key), JSON.stringify(paths));

  return {
    id: key.versionId,
    placeCount: places.placeCount,
    tileBytes,
    placeBytes,
    maxZoom,
    downloadedAt: Date.now(),
    isIncomplete: false,
  };
}

/** Runs `download` until it is complete, has failed or is aborted. Files of earlier runs are kept. */
export async function downloadRegion(
  context: DownloadContext,
  region: Region,
  { versionId, downloadedBytes }: RegionDownload,
): Promise<void> {
  const { dispatch, services, signal } = context;
  const bbox = formatBbox(region.bbox);
  try {
    const estimate = await requestData<RegionEstimate>(context, createEstimateRequest(bbox));
    const estimatedBytes = estimate.placeBytes + estimate.tileBytes;
    dispatch(downloadChanged({ versionId, estimatedBytes, placeCount: estimate.placeCount }));

    const storedBytes = Math.max(downloadedBytes, region.version?.placeBytes ?? 0);
    if (!hasEnoughSpace(await services.files.getFreeBytes(), estimatedBytes - storedBytes)) {
      dispatch(downloadChanged({ versionId, status: 'storageFull' }));
      return;
    }
    const version = await downloadVersion(context, { regionId: region.id, versionId }, bbox, estimate);
    dispatch(downloadCompleted(version));
  } catch (error) {
    if (!signal.aborted) {
      const status = getErrorCode(error) === 'validation' ? 'tooLarge' : 'unavailable';
      dispatch(downloadChanged({ versionId, status }));
    }
  }
}
