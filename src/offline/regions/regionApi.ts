import { api, type Place } from '../../api/generatedApi';
import type { FileStore } from '../../services/fileStore';
import type { AppDispatch } from '../../store/types';
import type { IndexedPlace } from './region';
import { readIndex, readPlace } from './regionFiles';
import type { VersionKey } from './regionPaths';
import { createEstimateRequest } from './regionRequests';

export interface RegionPlace extends IndexedPlace {
  versionKey: VersionKey;
}

type PlaceLocation = Pick<RegionPlace, 'id' | 'pageIndex' | 'versionKey'>;

function getFileStore(dispatch: AppDispatch): FileStore {
  return dispatch((_dispatch, _getState, { services }) => services.files);
}

/** Where regions overlap, the place of the later key wins. */
async function readIndexes(files: FileStore, versionKeys: VersionKey[]): Promise<RegionPlace[]> {
  const placesById = new Map<string, RegionPlace>();
  for (const versionKey of versionKeys) {
    for (const place of await readIndex(files, versionKey)) {
      placesById.set(place.id, { ...place, versionKey });
    }
  }
  return [...placesById.values()];
}

/** Files are read through RTK Query, so that screens share one copy and it is released after use. */
export const { useGetRegionEstimateQuery, useReadRegionPlaceQuery, useReadRegionPlacesQuery } = api
  .enhanceEndpoints({
    endpoints: { getRegionEstimate: { query: ({ bbox }) => createEstimateRequest(bbox) } },
  })
  .injectEndpoints({
    endpoints: build => ({
      readRegionPlaces: build.query<RegionPlace[], VersionKey[]>({
        queryFn: async (versionKeys, { dispatch }) => ({
          data: await readIndexes(getFileStore(dispatch), versionKeys),
        }),
      }),
      readRegionPlace: build.query<Place | null, PlaceLocation>({
        queryFn: async ({ versionKey, ...place }, { dispatch }) => ({
          data: await readPlace(getFileStore(dispatch), versionKey, place),
        }),
      }),
    }),
  });
