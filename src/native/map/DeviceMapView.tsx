import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import MapView, { type MapPressEvent } from 'react-native-maps';
import type { MapViewProps } from '../../services/mapView';
import type { Size } from '../../utils/geo/camera';
import { DeviceTileLayer } from './DeviceTileLayer';
import { getOverlayKey, OverlayKeyContext } from './overlayOrder';
import { useMapCamera } from './useMapCamera';

export function DeviceMapView(props: MapViewProps): React.JSX.Element {
  const { tileLayers, backgroundColor, isInteractive, onPress, children } = props;
  const [size, setSize] = useState<Size | null>(null);
  const { camera, mapRef, cameraProps } = useMapCamera(props, size);
  const visibleLayers = tileLayers.filter(layer => Math.ceil(camera.zoom) >= layer.minZoom);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A press on a marker bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.();
    }
  }

  return (
    <View testID="map-view" style={[StyleSheet.absoluteFill, { backgroundColor }]} onLayout={handleLayout}>
      {size && (
        <MapView
          {...cameraProps}
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          // Hides Google's map. On iOS, the lowest tile layer replaces Apple's.
          mapType="none"
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onPress={handlePress}
        >
          {visibleLayers.map((layer, index) => (
            <DeviceTileLayer
              key={getOverlayKey(visibleLayers.slice(0, index + 1))}
              layer={layer}
              index={index}
            />
          ))}
          <OverlayKeyContext value={getOverlayKey(visibleLayers)}>{children}</OverlayKeyContext>
        </MapView>
      )}
    </View>
  );
}
