import type { ListRegionPlacesApiResponse, Place } from '../../api/generatedApi';
import { requestData, type DownloadContext } from './downloadContext';
import type { RemoteFile } from './downloadFiles';
import type { IndexedPlace } from './region';
import { getIndexPath, getPagePath, getThumbnailPath, type VersionKey } from './regionPaths';
import { createPageRequest } from './regionRequests';

interface DownloadedPlaces {
  placeCount: number;
  /** The page files and the index. */
  paths: string[];
  byteCount: number;
  thumbnails: RemoteFile[];
}

function createIndexEntry(place: Place, pageIndex: number): IndexedPlace {
  return {
    pageIndex,
    id: place.id,
    locked: place.locked,
    name: place.name,
    categoryId: place.categoryId,
    condition: place.condition,
    lat: place.lat,
    lng: place.lng,
    countryCode: place.countryCode,
    yearAbandoned: place.yearAbandoned,
    proOnly: place.proOnly,
    status: place.status,
    ratingAvg: place.ratingAvg,
    ratingCount: place.ratingCount,
    commentCount: place.commentCount,
    photoCount: place.photoCount,
    firstPhotoYear: place.firstPhotoYear,
    lastPhotoYear: place.lastPhotoYear,
    cover: place.cover,
  };
}

/** Always starts at the first page, so that a resumed download does not ask for photos that are gone. */
export async function downloadPlaces(
  context: DownloadContext,
  key: VersionKey,
  bbox: string,
): Promise<DownloadedPlaces> {
  const { files } = context.services;
  const index: IndexedPlace[] = [];
  const paths: string[] = [];
  const thumbnailUrlsByPath = new Map<string, string>();
  let cursor: string | undefined;
  do {
    const page = await requestData<ListRegionPlacesApiResponse>(context, createPageRequest(bbox, cursor));
    const pageIndex = paths.length;
    paths.push(getPagePath(key, pageIndex));
    await files.writeText(paths[pageIndex], JSON.stringify(page.items));
    index.push(...page.items.map(place => createIndexEntry(place, pageIndex)));
    for (const photo of page.items.flatMap(place => place.photos)) {
      thumbnailUrlsByPath.set(getThumbnailPath(key.regionId, photo), photo.thumbnailUrl);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  paths.push(getIndexPath(key));
  await files.writeText(getIndexPath(key), JSON.stringify(index));
  const byteCounts = await Promise.all(paths.map(path => files.getByteCount(path)));
  return {
    placeCount: index.length,
    paths,
    byteCount: byteCounts.reduce((sum, byteCount) => sum + byteCount),
    thumbnails: [...thumbnailUrlsByPath].map(([path, url]) => ({ path, url })),
  };
}
