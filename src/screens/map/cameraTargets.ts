import { getClusterBbox, MAX_MARKER_SIZE, PIN_SIZE, type Cluster } from '../../components/map/markers/marker';
import { getMarkerZoom } from '../../components/map/markers/markerGrid';
import { PHOTO_PIN_SIZE } from '../../components/map/PhotoPinShape';
import type { Coordinates } from '../../services/geo';
import type { MapCamera } from '../../services/mapView';
import { getBboxCorners } from '../../utils/geo/bbox';
import { fitCamera, getOffsetCoordinates, getScreenOffset, type Size } from '../../utils/geo/camera';
import { getCircleBbox } from '../../utils/geo/distance';

/** The search bar and chips cover the top of the map; the preview card covers the bottom. */
const TOP_OVERLAY_HEIGHT = 160;
const PREVIEW_CARD_HEIGHT = 290;
const SELECTED_PIN_HEIGHT = PHOTO_PIN_SIZE.height;
const RADIUS_PADDING = 16;

/** The area in which markers are clear of the controls. */
export function getUncoveredSize({ width, height }: Size): Size {
  return { width, height: Math.max(height - 2 * TOP_OVERLAY_HEIGHT, width) };
}

/** The camera that shows the members of `cluster`, or `null` if no zoom up to `maxZoom` separates them. */
export function getClusterCamera(
  cluster: Cluster,
  currentZoom: number,
  size: Size,
  maxZoom: number,
): MapCamera | null {
  const bbox = getClusterBbox(cluster);
  const extent = getScreenOffset(...getBboxCorners(bbox), maxZoom);
  const canSeparate = Math.abs(extent.x) >= PIN_SIZE.width || Math.abs(extent.y) >= PIN_SIZE.height;
  const nextZoom = getMarkerZoom(currentZoom) + 1;
  if (!canSeparate || nextZoom > maxZoom) {
    return null;
  }
  const camera = fitCamera(bbox, getUncoveredSize(size), { padding: MAX_MARKER_SIZE * 0.75, maxZoom });
  return { ...camera, zoom: Math.max(camera.zoom, nextZoom) };
}

/** The camera that shows a selected pin midway between the chips and the preview card, and never under the chips. */
export function getSelectionCamera(position: Coordinates, zoom: number, size: Size): MapCamera {
  const minPinY = TOP_OVERLAY_HEIGHT + SELECTED_PIN_HEIGHT;
  const pinY = Math.max((minPinY + size.height - PREVIEW_CARD_HEIGHT) / 2, minPinY);
  const offset = { x: 0, y: size.height / 2 - pinY };
  return { ...getOffsetCoordinates({ ...position, zoom }, offset), zoom };
}

export function isSelectionCovered(position: Coordinates, camera: MapCamera, size: Size): boolean {
  const offset = getScreenOffset(camera, position, camera.zoom);
  const top = size.height / 2 + offset.y;
  return (
    top < TOP_OVERLAY_HEIGHT + SELECTED_PIN_HEIGHT ||
    top > size.height - PREVIEW_CARD_HEIGHT ||
    Math.abs(offset.x) > size.width / 2 - SELECTED_PIN_HEIGHT
  );
}

export function getRadiusCamera(
  center: Coordinates,
  kilometers: number,
  size: Size,
  maxZoom: number,
): MapCamera {
  return fitCamera(getCircleBbox(center, kilometers * 1000), getUncoveredSize(size), {
    padding: RADIUS_PADDING,
    maxZoom,
  });
}
