import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';
import type { BoundingBox } from '../../services/geo';
import { useAppSelector } from '../../store/hooks';
import { intersectsBbox } from '../../utils/geo/bbox';
import type { DownloadedRegion } from './region';
import { useReadRegionPlacesQuery, type RegionPlace } from './regionApi';
import { selectDownloadedRegions } from './regionsSlice';

const NO_PLACES: RegionPlace[] = [];

interface RegionPlaces {
  /** Oldest version first. */
  regions: DownloadedRegion[];
  /** Every place of `regions`, also those outside the box. */
  places: RegionPlace[];
  isLoading: boolean;
}

/** Reads the downloaded regions that touch `bbox`. Without a `bbox`, it reads nothing. */
export function useRegionPlaces(bbox: BoundingBox | null | undefined): RegionPlaces {
  const regions = useAppSelector(
    state =>
      selectDownloadedRegions(state)
        .filter(region => bbox && intersectsBbox(region.bbox, bbox))
        .sort((first, second) => first.version.downloadedAt - second.version.downloadedAt),
    shallowEqual,
  );
  const versionKeys = regions.map(({ id, version }) => ({ regionId: id, versionId: version.id }));
  const { currentData, error } = useReadRegionPlacesQuery(regions.length > 0 ? versionKeys : skipToken);
  return {
    regions,
    places: currentData ?? NO_PLACES,
    isLoading: regions.length > 0 && !currentData && !error,
  };
}
