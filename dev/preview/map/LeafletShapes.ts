import * as Leaflet from 'leaflet';
import { useMemo } from 'react';
import type { MapCircleProps, MapPolylineProps, MapRectangleProps } from '../../../src/services/mapView';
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

export function LeafletPolyline({ positions, strokeColor, strokeWidth, dashLength }: MapPolylineProps): null {
  const polyline = useMemo(
    () =>
      Leaflet.polyline(positions, {
        color: strokeColor,
        weight: strokeWidth,
        dashArray: dashLength?.toString(),
        interactive: false,
      }),
    [positions, strokeColor, strokeWidth, dashLength],
  );
  useLayer(polyline);
  return null;
}

export function LeafletRectangle({ bbox: { west, south, east, north }, fillColor }: MapRectangleProps): null {
  const rectangle = useMemo(() => {
    const bounds = Leaflet.latLngBounds([south, west], [north, east]);
    return Leaflet.rectangle(bounds, { stroke: false, fillColor, fillOpacity: 1, interactive: false });
  }, [west, south, east, north, fillColor]);
  useLayer(rectangle);
  return null;
}
