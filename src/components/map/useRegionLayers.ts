import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { DownloadedRegion } from '../../offline/regions/region';
import { getTileDirectory } from '../../offline/regions/regionPaths';
import { selectDownloadedRegions } from '../../offline/regions/regionsSlice';
import type { TileLayer } from '../../services/mapView';
import { useAppSelector } from '../../store/hooks';
import type { ColorScheme } from '../../styles';
import { BUNDLED_NATIVE_ZOOM, createTileLayer } from './tileLayers';

export function createRegionLayer({ id, version }: DownloadedRegion, scheme: ColorScheme): TileLayer {
  const directory = `${getTileDirectory({ regionId: id, versionId: version.id })}/${scheme}`;
  return createTileLayer(
    directory,
    { type: 'directory', directory },
    BUNDLED_NATIVE_ZOOM + 1,
    version.maxZoom,
  );
}

/** One layer for each downloaded region. Where they overlap, the one with more detail is on top. */
export function useRegionLayers(scheme: ColorScheme): TileLayer[] {
  const regions = useAppSelector(selectDownloadedRegions, shallowEqual);
  return useMemo(
    () =>
      regions
        .map(region => createRegionLayer(region, scheme))
        .sort((first, second) => first.maxNativeZoom - second.maxNativeZoom),
    [regions, scheme],
  );
}
