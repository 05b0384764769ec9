import { skipToken } from '@reduxjs/toolkit/query';
import {
  useGetMapQuery,
  useQueryMapQuery,
  type MapFilters,
  type MapMarkers,
} from '../../../api/generatedApi';
import type { BoundingBox } from '../../../services/geo';
import { formatBbox } from '../../../utils/geo/bbox';

export interface MapCriteria {
  filters: MapFilters;
  excludedPlaceIds?: string[];
}

interface MarkerRequest extends MapCriteria {
  bbox: BoundingBox;
  zoom?: number;
}

export interface MarkerQuery {
  /** The response to the current request, never to an earlier one. */
  currentData?: MapMarkers;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Excluded ids do not fit in a URL, so a request that has them uses the POST form of the query. */
export function useMarkerQuery(request: MarkerRequest | null): MarkerQuery {
  const mapQuery = request && { ...request, bbox: formatBbox(request.bbox) };
  const usesPost = request?.excludedPlaceIds !== undefined;
  const postQuery = useQueryMapQuery(mapQuery && usesPost ? { mapQuery } : skipToken);
  const getQuery = useGetMapQuery(
    mapQuery && !usesPost
      ? { bbox: mapQuery.bbox, zoom: mapQuery.zoom, filters: JSON.stringify(mapQuery.filters) }
      : skipToken,
  );
  return usesPost ? postQuery : getQuery;
}
