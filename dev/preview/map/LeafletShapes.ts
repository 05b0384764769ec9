import * as Leaflet from 'leaflet';
import { useMemo } from 'react';
import type { MapCircleProps, MapPolylineProps } from '../../../src/services/mapView';
import { useLayer } from './leafletContext';

export function LeafletCircle({
  center: { lat, lng },
  radiusMeters,
  strokeColor,
  fillColor,
}: MapCircleProps): null {
  const circle = useMemo(() => {
    const style = { color: strokeColor, weight: 1, fillColor, fillOpacity: 1 };
    return Leaflet.circle([lat, lng], { ...style, radius: radiusMeters, interactive: false });
  }, [lat, lng, radiusMeters, strokeColor, fillColor]);
  useLayer(circle);
  return null;
}

export function LeafletPolyline({ positions, strokeColor, strokeWidth }: MapPolylineProps): null {
  const polyline = useMemo(
    () => Leaflet.polyline(positions, { color: strokeColor, weight: strokeWidth, interactive: false }),
    [positions, strokeColor, strokeWidth],
  );
  useLayer(polyline);
  return null;
}
