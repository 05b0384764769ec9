import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getMarkerGrid, ZOOM_TOLERANCE, type MarkerGrid } from '../../../components/map/markers/markerGrid';
import { MIN_ZOOM } from '../../../components/map/tileLayers';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import type { BoundingBox } from '../../../services/geo';
import type { MapCamera, MapViewHandle, MapViewport } from '../../../services/mapView';
import { useAppDispatch, useAppStore } from '../../../store/hooks';
import { areaViewed, selectLastViewedArea } from '../../../store/settingsSlice';
import { motion } from '../../../styles';
import { clamp } from '../../../utils/clamp';
import { normalizeBbox } from '../../../utils/geo/bbox';
import type { Size } from '../../../utils/geo/camera';

export const NEARBY_ZOOM = 10;
const DEFAULT_CAMERA: MapCamera = { lat: 49, lng: 12, zoom: 4 };

/** Keeps its identity while the map moves, so that marker handlers can depend on it. */
export interface CameraControl {
  maxZoom: number;
  getCamera(): MapCamera;
  getSize(): Size;
  moveCamera(camera: MapCamera): void;
  zoomBy(levelCount: number): void;
}

interface MapCameraState {
  control: CameraControl;
  /** `null` until the map has reported a viewport. */
  grid: MarkerGrid | null;
  /** Exact, so it is never sent: its centre can be the device position. */
  viewportBbox: BoundingBox | null;
  zoomState: { canZoomIn: boolean; canZoomOut: boolean };
  mapProps: {
    ref: RefObject<MapViewHandle | null>;
    initialCamera: MapCamera;
    maxZoom: number;
    onLayout(event: LayoutChangeEvent): void;
    onViewportChange(viewport: MapViewport): void;
  };
}

/** Starts at the last viewed area. On the first launch it goes to the device position once that is known. */
export function useMapCamera(maxZoom: number): MapCameraState {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { position } = useDeviceLocation();
  const duration = useReducedMotion() ? 0 : motion.cameraDuration;
  const [knownCamera] = useState(
    () => selectLastViewedArea(store.getState()) ?? (position && { ...position, zoom: NEARBY_ZOOM }),
  );
  const initialCamera = knownCamera ?? DEFAULT_CAMERA;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const grid = useMemo(() => viewport && getMarkerGrid(viewport), [viewport]);
  const ref = useRef<MapViewHandle>(null);
  const cameraRef = useRef(initialCamera);
  const sizeRef = useRef<Size>(useWindowDimensions());
  const isAwaitingPositionRef = useRef(knownCamera === null);

  const control = useMemo<CameraControl>(() => {
    function moveCamera({ lat, lng, zoom }: MapCamera): void {
      isAwaitingPositionRef.current = false;
      ref.current?.animateCamera({ lat, lng, zoom: clamp(zoom, MIN_ZOOM, maxZoom) }, duration);
    }
    return {
      maxZoom,
      getCamera: () => cameraRef.current,
      getSize: () => sizeRef.current,
      moveCamera,
      zoomBy: levelCount => moveCamera({ ...cameraRef.current, zoom: cameraRef.current.zoom + levelCount }),
    };
  }, [duration, maxZoom]);

  const onViewportChange = useCallback(
    (nextViewport: MapViewport) => {
      cameraRef.current = nextViewport.camera;
      setViewport(nextViewport);
      dispatch(areaViewed(nextViewport.camera));
    },
    [dispatch],
  );

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) {
      sizeRef.current = layout;
    }
  }

  const isMapReady = grid !== null;
  useEffect(() => {
    if (isMapReady && position && isAwaitingPositionRef.current) {
      control.moveCamera({ ...position, zoom: NEARBY_ZOOM });
    }
  }, [control, isMapReady, position]);

  const currentZoom = (viewport?.camera ?? initialCamera).zoom;
  return {
    control,
    grid,
    viewportBbox: viewport && normalizeBbox(viewport.bbox),
    zoomState: {
      canZoomIn: currentZoom < maxZoom - ZOOM_TOLERANCE,
      canZoomOut: currentZoom > MIN_ZOOM + ZOOM_TOLERANCE,
    },
    mapProps: { ref, initialCamera, maxZoom, onLayout, onViewportChange },
  };
}
