import { useEffect, useEffectEvent, useState } from 'react';
import type { MapFocus, TabScreenProps } from '../../../navigation/routes';
import type { Coordinates } from '../../../services/geo';
import { getSelectionCamera } from '../cameraTargets';
import type { CameraControl } from './useMapCamera';
import type { SelectedPin } from './useMarkerSelection';

const FOCUS_ZOOM = 11;

interface MapFocusOptions extends TabScreenProps<'Map'> {
  control: CameraControl;
  isMapReady: boolean;
  selectPin(pin: SelectedPin | null): void;
}

interface MapFocusState {
  /** The target of a focus that named no place, such as pasted coordinates. */
  droppedPin: Coordinates | null;
  removeDroppedPin(): void;
}

/** Moves to the `focus` route parameter, then clears it so that the same focus can be requested again. */
export function useMapFocus({
  route,
  navigation,
  control,
  isMapReady,
  selectPin,
}: MapFocusOptions): MapFocusState {
  const [droppedPin, setDroppedPin] = useState<Coordinates | null>(null);
  const focus = route.params?.focus;

  const showFocus = useEffectEvent(({ lat, lng, zoom, placeId }: MapFocus) => {
    const position = { lat, lng };
    const targetZoom = Math.min(zoom ?? FOCUS_ZOOM, control.maxZoom);
    selectPin(placeId ? { ...position, id: placeId } : null);
    setDroppedPin(placeId || zoom !== undefined ? null : position);
    control.moveCamera(
      placeId
        ? getSelectionCamera(position, targetZoom, control.getSize())
        : { ...position, zoom: targetZoom },
    );
    navigation.setParams({ focus: undefined });
  });

  useEffect(() => {
    if (focus && isMapReady) {
      showFocus(focus);
    }
  }, [focus, isMapReady]);

  return { droppedPin, removeDroppedPin: () => setDroppedPin(null) };
}
