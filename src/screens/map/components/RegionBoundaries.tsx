import React from 'react';
import type { BoundingBox, Coordinates } from '../../../services/geo';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../styles';
import { formatBbox } from '../../../utils/geo/bbox';
import { listOutsideBboxes } from '../../../utils/geo/listOutsideBboxes';

/** Three sides of the box, open towards `openLng`. */
function getHalfOutline({ south, north }: BoundingBox, edgeLng: number, openLng: number): Coordinates[] {
  return [
    { lat: north, lng: openLng },
    { lat: north, lng: edgeLng },
    { lat: south, lng: edgeLng },
    { lat: south, lng: openLng },
  ];
}

/** A box across the antimeridian gets two lines, so that neither has to cross it. */
function getOutlines(bbox: BoundingBox): Coordinates[][] {
  if (bbox.west > bbox.east) {
    return [getHalfOutline(bbox, bbox.west, 180), getHalfOutline(bbox, bbox.east, -180)];
  }
  return [[...getHalfOutline(bbox, bbox.west, bbox.east), { lat: bbox.north, lng: bbox.east }]];
}

/** Outlines each of `bboxes`, and fades the map outside them. */
export function RegionBoundaries({ bboxes }: { bboxes: BoundingBox[] }): React.JSX.Element {
  const { MapPolyline, MapRectangle } = useServices().map;
  const { colors } = useTheme();
  return (
    <>
      {listOutsideBboxes(bboxes).map(bbox => (
        <MapRectangle key={formatBbox(bbox)} bbox={bbox} fillColor={colors.mapFade} />
      ))}
      {bboxes.flatMap(getOutlines).map((positions, index) => (
        <MapPolyline
          key={index}
          positions={positions}
          strokeColor={colors.accent}
          strokeWidth={2}
          dashLength={6}
        />
      ))}
    </>
  );
}
