import React from 'react';
import type { BoundingBox, Coordinates } from '../../../services/geo';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../styles';

/** Three sides of the box, open towards `openLng`. */
function getHalfOutline({ south, north }: BoundingBox, edgeLng: number, openLng: number): Coordinates[] {
  return [
    { lat: north, lng: openLng },
    { lat: north, lng: edgeLng },
    { lat: south, lng: edgeLng },
    { lat: south, lng: openLng },
  ];
}

/** Drawn in two halves, so that no line has to cross the antimeridian. */
export function RegionOutline({ bbox }: { bbox: BoundingBox }): React.JSX.Element {
  const { MapPolyline } = useServices().map;
  const stroke = { strokeColor: useTheme().colors.accent, strokeWidth: 2 };
  const [westSeam, eastSeam] = bbox.west > bbox.east ? [180, -180] : [bbox.east, bbox.east];
  return (
    <>
      <MapPolyline {...stroke} positions={getHalfOutline(bbox, bbox.west, westSeam)} />
      <MapPolyline {...stroke} positions={getHalfOutline(bbox, bbox.east, eastSeam)} />
    </>
  );
}
