import { UrlTile, type MapUrlTileProps } from 'react-native-maps';
import type { TileLayer, TileSource } from '../../services/mapView';
import { getAbsolutePath } from '../files/paths';

interface DeviceTileLayerProps {
  layer: TileLayer;
  /** 0 is the lowest layer. */
  index: number;
}

/** The library crops a parent tile by this size, so it must be the size of the image in pixels. */
const TILE_IMAGE_PIXELS = 512;
/** On Android, tiles share one order with circles and polylines, which are at 0. */
const LOWEST_Z_INDEX = -1000;

function getSourceProps(source: TileSource): MapUrlTileProps {
  if (source.type === 'url') {
    return { urlTemplate: source.urlTemplate };
  }
  // LocalTile cannot enlarge tiles. In offlineMode, urlTemplate is required but never requested.
  const tileCachePath = getAbsolutePath(source.directory);
  return { urlTemplate: `file://${tileCachePath}/{z}/{x}/{y}`, tileCachePath, offlineMode: true };
}

/** Passes no `minimumZ`: below it, Android's tile provider dereferences a null URL. */
export function DeviceTileLayer({ layer, index }: DeviceTileLayerProps): React.JSX.Element {
  return (
    <UrlTile
      {...getSourceProps(layer.source)}
      tileSize={TILE_IMAGE_PIXELS}
      maximumNativeZ={layer.maxNativeZoom}
      // A dense screen requests tiles one level above the camera's zoom.
      maximumZ={layer.maxZoom + 1}
      zIndex={LOWEST_Z_INDEX + index}
      shouldReplaceMapContent={index === 0}
    />
  );
}
