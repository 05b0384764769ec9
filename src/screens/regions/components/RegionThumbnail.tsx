import React from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { BUNDLED_NATIVE_ZOOM } from '../../../components/map/tileLayers';
import { useBundledTiles } from '../../../components/map/useBundledTiles';
import { createRegionLayer } from '../../../components/map/useRegionLayers';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { isDownloaded, type Region } from '../../../offline/regions/region';
import type { TileSource } from '../../../services/mapView';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, useTheme, type Theme } from '../../../styles';
import { fitCamera, getCameraBbox, getScreenOffset } from '../../../utils/geo/camera';
import { TILE_SIZE } from '../../../utils/geo/mercator';
import {
  formatTileKey,
  getTileRange,
  getTileRangeBbox,
  listTiles,
  type Tile,
} from '../../../utils/geo/tiles';

const SIZE = { width: 76, height: 76 };
const PADDING = 10;
/** Every region that is small enough to be shown at this zoom has its tiles. */
const MAX_ZOOM = 10;

/** A small picture of the region's map, made of tile images because a map view for each row is costly. */
export function RegionThumbnail({ region }: { region: Region }): React.JSX.Element {
  const { apiUrl, files } = useServices();
  const { scheme } = useTheme();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const bundledSource = useBundledTiles()?.[scheme];
  const camera = fitCamera(region.bbox, SIZE, { padding: PADDING, maxZoom: MAX_ZOOM });
  const tileZoom = Math.ceil(camera.zoom);
  const tileSize = TILE_SIZE * 2 ** (camera.zoom - tileZoom);

  function getSource(): TileSource | undefined {
    if (tileZoom <= BUNDLED_NATIVE_ZOOM) {
      return bundledSource;
    }
    // The picture reaches past the region's own tiles, so the server's are preferred.
    return isDownloaded(region) && !isOnline ? createRegionLayer(region, scheme).source : undefined;
  }

  function getTileUri(tile: Tile): string {
    const source = getSource();
    return source?.type === 'directory'
      ? files.getUri(`${source.directory}/${formatTileKey(tile)}`)
      : `${apiUrl}/tiles/${scheme}/${formatTileKey(tile)}`;
  }

  function getTilePosition({ z, x, y }: Tile): { left: number; top: number } {
    const { north, west } = getTileRangeBbox({ z, minX: x, maxX: x, minY: y, maxY: y });
    const offset = getScreenOffset(camera, { lat: north, lng: west }, camera.zoom);
    return { left: SIZE.width / 2 + offset.x, top: SIZE.height / 2 + offset.y };
  }

  const corner = getScreenOffset(camera, { lat: region.bbox.south, lng: region.bbox.east }, camera.zoom);
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name="map-outline" size={24} color="outline" style={styles.placeholder} />
      {listTiles(getTileRange(getCameraBbox(camera, SIZE), tileZoom)).map(tile => (
        <Image
          key={formatTileKey(tile)}
          accessibilityIgnoresInvertColors
          source={{ uri: getTileUri(tile) }}
          style={[styles.tile, getTilePosition(tile), { width: tileSize, height: tileSize }]}
        />
      ))}
      <View style={[styles.outline, { width: 2 * corner.x, height: 2 * corner.y }]} />
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    frame: {
      ...SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.radius16,
      backgroundColor: colors.controlBackground,
    },
    // The tiles cover it once they have loaded.
    placeholder: { position: 'absolute' },
    tile: { position: 'absolute' },
    outline: { borderWidth: 1.5, borderRadius: radii.radius8, borderColor: colors.accent },
  });
