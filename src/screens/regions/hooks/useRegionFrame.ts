import { useRef, useState, type RefObject } from 'react';
import type { LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getMarkerGrid, type MarkerGrid } from '../../../components/map/markers/markerGrid';
import { MIN_ZOOM } from '../../../components/map/tileLayers';
import type { BoundingBox, Coordinates } from '../../../services/geo';
import type { MapCamera, MapViewHandle, MapViewport } from '../../../services/mapView';
import { motion } from '../../../styles';
import { clamp } from '../../../utils/clamp';
import { getOffsetCoordinates, type Size } from '../../../utils/geo/camera';
import type { WorldPoint } from '../../../utils/geo/mercator';
import {
  fitFrame,
  getFrameBbox,
  getFrameCamera,
  getFrameOffset,
  moveCorner,
  type Corner,
  type Frame,
} from '../frame';

const MAX_ZOOM = 13;
/** The space between the frame and the edge of the uncovered map, at first and at the least. */
const INITIAL_INSET = 44;
const MIN_INSET = 22;

export interface RegionFrame {
  /** `null` until the screen is measured. */
  selection: { frame: Frame; bbox: BoundingBox; initialCamera: MapCamera } | null;
  grid: MarkerGrid | null;
  mapProps: {
    ref: RefObject<MapViewHandle | null>;
    maxZoom: number;
    onViewportChange(viewport: MapViewport): void;
  };
  dragCorner(corner: Corner, position: WorldPoint): void;
  zoomBy(levelCount: number): void;
  centerOn(position: Coordinates): void;
}

function getBounds({ x, y, width, height }: LayoutRectangle, inset: number): Frame {
  return { left: x + inset, top: y + inset, right: x + width - inset, bottom: y + height - inset };
}

/** The frame stays where it is on screen while the map moves under it. `uncoveredArea` limits the frame. */
export function useRegionFrame(
  initialBbox: BoundingBox,
  mapSize: Size | undefined,
  uncoveredArea: LayoutRectangle | undefined,
): RegionFrame {
  const ref = useRef<MapViewHandle>(null);
  const duration = useReducedMotion() ? 0 : motion.cameraDuration;
  const [view, setView] = useState<{ frame: Frame; camera: MapCamera; initialCamera: MapCamera }>();
  const [grid, setGrid] = useState<MarkerGrid | null>(null);

  if (!view && mapSize && uncoveredArea) {
    const { frame, camera } = fitFrame(
      initialBbox,
      getBounds(uncoveredArea, INITIAL_INSET),
      mapSize,
      MAX_ZOOM,
    );
    setView({ frame, camera, initialCamera: camera });
  }

  function moveTarget(getTarget: (current: MapCamera) => MapCamera): void {
    if (view && mapSize) {
      const center = getOffsetCoordinates(view.camera, getFrameOffset(view.frame, mapSize));
      const target = getTarget({ ...center, zoom: view.camera.zoom });
      ref.current?.animateCamera(getFrameCamera(target, view.frame, mapSize), duration);
    }
  }

  return {
    selection: view && mapSize ? { ...view, bbox: getFrameBbox(view.frame, view.camera, mapSize) } : null,
    grid,
    mapProps: {
      ref,
      maxZoom: MAX_ZOOM,
      onViewportChange(viewport) {
        setGrid(getMarkerGrid(viewport));
        setView(current => current && { ...current, camera: viewport.camera });
      },
    },
    dragCorner(corner, position) {
      if (uncoveredArea) {
        const bounds = getBounds(uncoveredArea, MIN_INSET);
        setView(
          current => current && { ...current, frame: moveCorner(current.frame, corner, position, bounds) },
        );
      }
    },
    zoomBy: levelCount =>
      moveTarget(current => ({ ...current, zoom: clamp(current.zoom + levelCount, MIN_ZOOM, MAX_ZOOM) })),
    centerOn: position => moveTarget(({ zoom }) => ({ ...position, zoom })),
  };
}
