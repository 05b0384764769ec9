import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type {
  MapCamera,
  MapComponents,
  MapMarkerProps,
  MapViewport,
  MapViewProps,
} from '../../src/services/mapView';
import { getCameraBbox } from '../../src/utils/geo/camera';

const VIEW_SIZE = { width: 390, height: 844 };

export function createViewport(camera: MapCamera): MapViewport {
  return { camera, bbox: getCameraBbox(camera, VIEW_SIZE) };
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
  MapRectangle: props => <View testID="map-rectangle" {...props} />,
  prepareBundledTiles: async () => ({
    light: { type: 'directory', directory: 'tiles/light' },
    dark: { type: 'directory', directory: 'tiles/dark' },
  }),
};
