import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type {
  MapCamera,
  MapComponents,
  MapMarkerProps,
  MapViewport,
  MapViewProps,
} from '../../src/services/mapView';

const VIEW_WIDTH = 390;
const VIEW_HEIGHT = 844;

/** Approximates the Mercator projection as linear around the camera. */
export function createViewport(camera: MapCamera): MapViewport {
  const degreesPerPoint = 360 / (256 * 2 ** camera.zoom);
  const lngRadius = (VIEW_WIDTH / 2) * degreesPerPoint;
  const latRadius = (VIEW_HEIGHT / 2) * degreesPerPoint * Math.cos((camera.lat * Math.PI) / 180);
  const bbox = {
    west: Math.max(camera.lng - lngRadius, -180),
    south: Math.max(camera.lat - latRadius, -85),
    east: Math.min(camera.lng + lngRadius, 180),
    north: Math.min(camera.lat + latRadius, 85),
  };
  return { camera, bbox };
}

/** Tests read `camera` and `tileLayers` from the props of `map-view`, and fire `viewportChange` on it. */
function MapView({ ref, children, ...props }: MapViewProps): React.JSX.Element {
  const [camera, setCamera] = useState(props.initialCamera);
  const reportViewport = useEffectEvent((viewport: MapViewport) => props.onViewportChange?.(viewport));
  useImperativeHandle(ref, () => ({ animateCamera: setCamera }), []);
  useEffect(() => reportViewport(createViewport(camera)), [camera]);
  return (
    <View testID="map-view" {...{ ...props, camera }}>
      {children}
    </View>
  );
}

function MapMarker({ accessibilityLabel, onPress, children }: MapMarkerProps): React.JSX.Element {
  return (
    <Pressable accessibilityRole="button" accessibilityLabel={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}

export const fakeMap: MapComponents = {
  MapView,
  MapMarker,
  MapCircle: props => <View testID="map-circle" {...props} />,
  MapPolyline: props => <View testID="map-polyline" {...props} />,
  prepareBundledTiles: async () => ({
    light: { type: 'directory', directory: 'tiles/light' },
    dark: { type: 'directory', directory: 'tiles/dark' },
  }),
};
