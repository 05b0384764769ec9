import React, { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { FocusedStatusBar } from '../../components/layout/FocusedStatusBar';
import { BaseMap } from '../../components/map/BaseMap';
import { MarkerLayer } from '../../components/map/MarkerLayer';
import { useMapMarkers } from '../../components/map/markers/useMapMarkers';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectLastViewedArea } from '../../store/settingsSlice';
import { getCircleBbox } from '../../utils/geo/distance';
import { DownloadPanel } from './components/DownloadPanel';
import { DrawToolbar } from './components/DrawToolbar';
import { FrameEditor } from './components/FrameEditor';
import { useRegionFrame } from './hooks/useRegionFrame';

const DEFAULT_RADIUS_METERS = 50_000;
const DEFAULT_CENTER = { lat: 49, lng: 12 };

export function DrawRegionScreen({ route }: RootScreenProps<'DrawRegion'>): React.JSX.Element {
  const { position } = useDeviceLocation();
  const center = useAppSelector(selectLastViewedArea) ?? position ?? DEFAULT_CENTER;
  const [mapLayout, setMapLayout] = useState<LayoutRectangle>();
  const [uncoveredArea, setUncoveredArea] = useState<LayoutRectangle>();
  const { selection, grid, mapProps, dragCorner, zoomBy, centerOn } = useRegionFrame(
    route.params?.bbox ?? getCircleBbox(center, DEFAULT_RADIUS_METERS),
    mapLayout,
    uncoveredArea,
  );
  const { markers } = useMapMarkers(grid);

  return (
    <View style={styles.screen} onLayout={event => setMapLayout(event.nativeEvent.layout)}>
      <FocusedStatusBar barStyle="light-content" />
      {selection && mapLayout && uncoveredArea && (
        <>
          <BaseMap
            {...mapProps}
            initialCamera={selection.initialCamera}
            attributionInset={mapLayout.height - uncoveredArea.y - uncoveredArea.height}
          >
            <MarkerLayer markers={markers} />
          </BaseMap>
          <FrameEditor frame={selection.frame} bbox={selection.bbox} onCornerMove={dragCorner} />
        </>
      )}
      {/* The keyboard moves only this layer, because a resized map would change the region. */}
      <KeyboardAvoidingView behavior="padding" style={styles.controls}>
        <DrawToolbar zoomBy={zoomBy} centerOn={centerOn} />
        <View style={styles.uncoveredArea} onLayout={event => setUncoveredArea(event.nativeEvent.layout)} />
        <DownloadPanel bbox={selection?.bbox} initialName={route.params?.name} />
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  uncoveredArea: { flex: 1, pointerEvents: 'none' },
});
