import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '../../../src/services/mapView';
import { useLayer, useLeafletMap } from './leafletContext';

// Leaflet adds a marker's pixel y to its z-index, so one step must exceed any screen height.
const Z_INDEX_STEP = 10_000;

export function LeafletMarker(props: MapMarkerProps): React.JSX.Element {
  const { position, width, height, anchor, zIndex = 0, accessibilityLabel, onPress, children } = props;
  const { lat, lng } = position;
  const isPressable = onPress !== undefined;
  const map = useLeafletMap();
  const [element] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => onPress?.());

  const marker = useMemo(() => {
    const iconAnchor = Leaflet.point(width / 2, anchor === 'center' ? height / 2 : height);
    const icon = Leaflet.divIcon({ html: element, className: '', iconSize: [width, height], iconAnchor });
    return Leaflet.marker([0, 0], { icon, keyboard: false, interactive: isPressable });
  }, [element, width, height, anchor, isPressable]);
  useLayer(marker);

  useEffect(() => {
    // Leaflet draws one copy of a marker, so it goes to the copy of the world nearest the camera.
    const updatePosition = (): void => {
      marker.setLatLng([lat, lng + 360 * Math.round((map.getCenter().lng - lng) / 360)]);
    };
    updatePosition();
    marker.setZIndexOffset(zIndex * Z_INDEX_STEP).on('click', () => handlePress());
    map.on('moveend', updatePosition);
    return () => {
      marker.off('click');
      map.off('moveend', updatePosition);
    };
  }, [map, marker, lat, lng, zIndex]);

  const style = { display: 'flex', flexDirection: 'column', width, height } as const;
  return createPortal(
    <div role={isPressable ? 'button' : 'img'} aria-label={accessibilityLabel} style={style}>
      {children}
    </div>,
    element,
  );
}
