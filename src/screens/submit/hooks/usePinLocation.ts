import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import type { Coordinates } from '../../../services/geo';
import type { MapCamera, MapViewHandle, MapViewport } from '../../../services/mapView';
import { useAppSelector } from '../../../store/hooks';
import { selectLastViewedArea } from '../../../store/settingsSlice';
import { getScreenOffset } from '../../../utils/geo/camera';
import { formatCoordinates, wrapCoordinates } from '../../../utils/geo/coordinates';
import { parseCoordinates } from '../../../utils/geo/parseCoordinates';

const WORLD_CAMERA: MapCamera = { lat: 48, lng: 10, zoom: 3 };
/** Shows single buildings, and the ring of the duplicate check. */
const PIN_ZOOM = 16;
/** Below this zoom a point of the screen covers more than 150 m. */
const MIN_PRECISE_ZOOM = 10;
const CAMERA_ANIMATION_MS = 350;
/** A map centres to the nearest point, which must not replace exact coordinates. */
const MIN_DRAG_POINTS = 2;

interface PinLocation {
  mapRef: RefObject<MapViewHandle | null>;
  initialCamera: MapCamera;
  pin: Coordinates;
  viewport: MapViewport | null;
  coordinatesText: string;
  error: string | undefined;
  isLocating: boolean;
  handleViewportChange(viewport: MapViewport): void;
  setTypedText(text: string): void;
  /** Moves the pin to the typed coordinates, if any, and returns it. Sets `error` if it is not usable. */
  resolvePin(): Coordinates | null;
  moveToDevice(): Promise<void>;
}

export function usePinLocation(initialPin: Coordinates | null): PinLocation {
  const { t } = useTranslation('submit');
  const { status, requestLocation } = useDeviceLocation();
  const lastViewedArea = useAppSelector(selectLastViewedArea);
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(
    initialPin ? { ...initialPin, zoom: PIN_ZOOM } : (lastViewedArea ?? WORLD_CAMERA),
  );
  const [pin, setPin] = useState(wrapCoordinates(initialCamera));
  const [isPinPrecise, setIsPinPrecise] = useState(initialCamera.zoom >= MIN_PRECISE_ZOOM);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function setPinAndText(coordinates: Coordinates): void {
    setPin(wrapCoordinates(coordinates));
    setTypedText(null);
    setError(undefined);
  }

  function movePin(coordinates: Coordinates): void {
    setPinAndText(coordinates);
    setIsPinPrecise(true);
    const zoom = Math.max(PIN_ZOOM, viewport?.camera.zoom ?? 0);
    mapRef.current?.animateCamera({ ...coordinates, zoom }, CAMERA_ANIMATION_MS);
  }

  return {
    mapRef,
    initialCamera,
    pin,
    viewport,
    error,
    coordinatesText: typedText ?? formatCoordinates(pin),
    isLocating: status === 'locating',
    setTypedText,

    handleViewportChange(newViewport) {
      const { camera } = newViewport;
      const offset = getScreenOffset(pin, camera, camera.zoom);
      setViewport(newViewport);
      const isDragged = Math.hypot(offset.x, offset.y) >= MIN_DRAG_POINTS;
      setIsPinPrecise(camera.zoom >= MIN_PRECISE_ZOOM || (isPinPrecise && !isDragged));
      if (isDragged) {
        setPinAndText(camera);
      }
    },

    resolvePin() {
      if (typedText === null) {
        setError(isPinPrecise ? undefined : t('location.tooFar'));
        return isPinPrecise ? pin : null;
      }
      const result = parseCoordinates(typedText);
      if (result.status !== 'valid') {
        setError(t(`location.${result.status}`));
        return null;
      }
      movePin(result.coordinates);
      return result.coordinates;
    },

    async moveToDevice() {
      const position = await requestLocation();
      if (position) {
        movePin(position);
      } else {
        setError(t('location.unavailable'));
      }
    },
  };
}
