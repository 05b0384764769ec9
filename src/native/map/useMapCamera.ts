import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type RefObject } from 'react';
import { Platform } from 'react-native';
import type MapView from 'react-native-maps';
import type { MapViewProps as LibraryProps, Region } from 'react-native-maps';
import type { MapCamera, MapViewProps } from '../../services/mapView';
import { clamp } from '../../utils/clamp';
import { getCameraBbox, type Size } from '../../utils/geo/camera';
import { getRegionCamera, toGoogleCamera, toMapKitRegion } from './regions';

/** A zoom computed from a region differs slightly from the requested one. */
const ZOOM_TOLERANCE = 0.05;
const ZOOM_CORRECTION_MS = 200;

interface MapCameraControl {
  camera: MapCamera;
  mapRef: RefObject<MapView | null>;
  cameraProps: LibraryProps;
}

/** Translates between the app's camera and each platform's. `size` is `null` before the first layout. */
export function useMapCamera({ ref, ...props }: MapViewProps, size: Size | null): MapCameraControl {
  const { minZoom, maxZoom } = props;
  const width = size?.width ?? 0;
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const unreachedCameraRef = useRef<MapCamera | null>(null);
  const [initialCamera, setInitialCamera] = useState(() => limitZoom(props.initialCamera));
  const [settledCamera, setSettledCamera] = useState<MapCamera | null>(null);
  const camera = settledCamera ?? initialCamera;

  function limitZoom(target: MapCamera): MapCamera {
    return { lat: target.lat, lng: target.lng, zoom: clamp(target.zoom, minZoom, maxZoom) };
  }

  function animateCamera(requestedCamera: MapCamera, durationMs: number): void {
    const target = limitZoom(requestedCamera);
    unreachedCameraRef.current = target;
    if (!isReadyRef.current) {
      // The native map drops commands until it is ready.
      setInitialCamera(target);
    } else if (Platform.OS === 'ios') {
      mapRef.current?.animateToRegion(toMapKitRegion(target, width), durationMs);
    } else if (durationMs > 0) {
      mapRef.current?.animateCamera(toGoogleCamera(target), { duration: durationMs });
    } else {
      // animateCamera replaces a duration of 0 with 500 ms.
      mapRef.current?.setCamera(toGoogleCamera(target));
    }
  }

  // Android recreates the map when a covered screen returns, and drops a movement requested meanwhile.
  function handleMapReady(): void {
    isReadyRef.current = true;
    animateCamera(unreachedCameraRef.current ?? camera, 0);
  }

  function handleRegionChange(region: Region): void {
    if (!isReadyRef.current) {
      return;
    }
    unreachedCameraRef.current = null;
    const regionCamera = getRegionCamera(region, width);
    const limitedCamera = limitZoom(regionCamera);
    setSettledCamera(limitedCamera);
    // The library's limits on iOS use another zoom scale, so they are applied here.
    if (Platform.OS === 'ios' && Math.abs(limitedCamera.zoom - regionCamera.zoom) > ZOOM_TOLERANCE) {
      animateCamera(limitedCamera, ZOOM_CORRECTION_MS);
    }
  }

  const reportViewport = useEffectEvent((viewCamera: MapCamera, viewSize: Size) =>
    props.onViewportChange?.({ camera: viewCamera, bbox: getCameraBbox(viewCamera, viewSize) }),
  );
  useEffect(() => {
    if (size) {
      reportViewport(camera, size);
    }
  }, [camera, size]);

  useImperativeHandle(ref, () => ({ animateCamera }));

  const platformProps =
    Platform.OS === 'ios'
      ? { initialRegion: toMapKitRegion(initialCamera, width) }
      : { initialCamera: toGoogleCamera(initialCamera), minZoomLevel: minZoom, maxZoomLevel: maxZoom };
  return {
    camera,
    mapRef,
    cameraProps: { ...platformProps, onMapReady: handleMapReady, onRegionChangeComplete: handleRegionChange },
  };
}
