import { useContext } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon, Polyline, type MapPolylineProps as PolylineProps } from 'react-native-maps';
import type { MapCircleProps, MapPolylineProps, MapRectangleProps } from '../../services/mapView';
import { OverlayKeyContext } from './overlayOrder';
import { toLatLng } from './regions';

export function DeviceCircle({ center, radiusMeters, ...colors }: MapCircleProps): React.JSX.Element {
  const overlayKey = useContext(OverlayKeyContext);
  return <Circle key={overlayKey} center={toLatLng(center)} radius={radiusMeters} {...colors} />;
}

/** Android measures the pattern in pixels, and draws dots if the caps are round. */
function getDashProps(dashLength: number): Partial<PolylineProps> {
  const length = Platform.OS === 'android' ? dashLength * PixelRatio.get() : dashLength;
  return { lineCap: 'butt', lineDashPattern: [length, length] };
}

export function DevicePolyline({ positions, dashLength, ...stroke }: MapPolylineProps): React.JSX.Element {
  const overlayKey = useContext(OverlayKeyContext);
  const dashProps = dashLength ? getDashProps(dashLength) : {};
  return <Polyline key={overlayKey} coordinates={positions.map(toLatLng)} {...stroke} {...dashProps} />;
}

export function DeviceRectangle({
  bbox: { west, south, east, north },
  fillColor,
}: MapRectangleProps): React.JSX.Element {
  const overlayKey = useContext(OverlayKeyContext);
  const corners = [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
  return (
    <Polygon
      key={overlayKey}
      coordinates={corners.map(toLatLng)}
      fillColor={fillColor}
      strokeColor="transparent"
    />
  );
}
