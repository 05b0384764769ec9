import { useContext } from 'react';
import { Circle, Polyline } from 'react-native-maps';
import type { MapCircleProps, MapPolylineProps } from '../../services/mapView';
import { OverlayKeyContext } from './overlayOrder';
import { toLatLng } from './regions';

export function DeviceCircle({ center, radiusMeters, ...colors }: MapCircleProps): React.JSX.Element {
  const overlayKey = useContext(OverlayKeyContext);
  return <Circle key={overlayKey} center={toLatLng(center)} radius={radiusMeters} {...colors} />;
}

export function DevicePolyline({ positions, ...stroke }: MapPolylineProps): React.JSX.Element {
  const overlayKey = useContext(OverlayKeyContext);
  return <Polyline key={overlayKey} coordinates={positions.map(toLatLng)} {...stroke} />;
}
