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
/** Each progress report is rendered and persisted, so a download of any size makes about this many. */
const PROGRESS_STEP_COUNT = 100;

export function hasEnoughSpace(freeBytes: number, downloadBytes: number): boolean {
  return freeBytes >= downloadBytes * FREE_SPACE_FACTOR;
}

function createProgressReporter(
  { dispatch }: DownloadContext,
  versionId: string,
  estimatedBytes: number,
): (downloadedBytes: number) => void {
  let reportedBytes = 0;
  return downloadedBytes => {
    if (downloadedBytes - reportedBytes >= estimatedBytes / PROGRESS_STEP_COUNT) {
      reportedBytes = downloadedBytes;
      dispatch(downloadChanged({ versionId, downloadedBytes }));
    }
  };
}

async function downloadVersion(
  context: DownloadContext,
  key: VersionKey,
  bbox: string,
  estimate: RegionEstimate,
): Promise<RegionVersion> {
  const { apiUrl, files } = context.services;
  const reportProgress = createProgressReporter(
    context,
    key.versionId,
    estimate.placeBytes + estimate.tileBytes,
  );
  const tiles = estimate.tileKeys.map(tileKey => ({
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
    maxZoom: estimate.maxZoom,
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
