import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { MapViewHandle, MapViewProps, TileLayer } from '../../services/mapView';
import { setPlatform } from '../testing/setPlatform';
import { DeviceMapView } from './DeviceMapView';
import { DeviceMarker } from './DeviceMarker';
import { DeviceCircle } from './DeviceShapes';
import { toMapKitRegion } from './regions';

const mockCommands = { animateCamera: jest.fn(), animateToRegion: jest.fn(), setCamera: jest.fn() };
/** The test ids of the map's children, in the order in which they were mounted. */
const mockMountedIds: string[] = [];

jest.mock('react-native-file-access', () => ({ Dirs: { DocumentDir: '/documents' } }));
jest.mock('react-native-maps', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCommands);
    return <View {...props} testID="map" />;
  }
  function Feature(props) {
    useEffect(() => {
      mockMountedIds.push(props.testID);
    }, [props.testID]);
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    UrlTile: props => <Feature {...props} testID={`tiles-${props.maximumNativeZ}`} />,
    Circle: props => <Feature {...props} testID="circle" />,
    Marker: props => <Feature {...props} testID="marker" />,
  };
});

const WIDTH = 390;
const CAMERA = { lat: 52, lng: 13, zoom: 8 };
const BUNDLED_LAYER: TileLayer = {
  id: 'bundled',
  source: { type: 'directory', directory: 'bundledTiles/light' },
  minZoom: 0,
  maxZoom: 13,
  maxNativeZoom: 5,
};
const WORLD_LAYER: TileLayer = {
  id: 'world',
  source: { type: 'url', urlTemplate: 'https://vestige.test/{z}/{x}/{y}' },
  minZoom: 6,
  maxZoom: 18,
  maxNativeZoom: 10,
};

function TestMap(props: Partial<MapViewProps>): React.JSX.Element {
  const defaults = { initialCamera: CAMERA, minZoom: 2, maxZoom: 18, tileLayers: [], isInteractive: true };
  return <DeviceMapView backgroundColor="white" {...defaults} {...props} />;
}

function renderMap(props: Partial<MapViewProps>): void {
  render(<TestMap {...props} />);
  fireEvent(screen.getByTestId('map-view'), 'layout', {
    nativeEvent: { layout: { width: WIDTH, height: 800 } },
  });
}

function renderReadyMap(props: Partial<MapViewProps>): void {
  renderMap(props);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  jest.clearAllMocks();
  mockMountedIds.length = 0;
}

function moveToZoom(zoom: number): void {
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', toMapKitRegion({ ...CAMERA, zoom }, WIDTH));
}

describe('camera', () => {
  it('reports the viewport after the first layout', () => {
    const onViewportChange = jest.fn();

    renderMap({ onViewportChange });

    expect(onViewportChange).toHaveBeenCalledWith({ camera: CAMERA, bbox: expect.any(Object) });
  });

  it('reports the zoom after a movement', () => {
    const onViewportChange = jest.fn();
    renderReadyMap({ onViewportChange });

    moveToZoom(12);

    expect(onViewportChange.mock.lastCall[0].camera.zoom).toBeCloseTo(12);
  });

  it('applies a movement that was requested before the map was ready', () => {
    setPlatform('android');
    const ref = createRef<MapViewHandle>();
    renderMap({ ref });

    act(() => ref.current?.animateCamera({ lat: 1, lng: 2, zoom: 9 }, 300));
    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mockCommands.setCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ center: { latitude: 1, longitude: 2 }, zoom: 9 }),
    );
  });

  it('repeats a movement that was requested while the screen was covered on Android', () => {
    setPlatform('android');
    const ref = createRef<MapViewHandle>();
    renderReadyMap({ ref });

    ref.current?.animateCamera({ ...CAMERA, zoom: 12 }, 300);
    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mockCommands.setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 12 }));
  });

  it('animates to the nearest allowed zoom on Android', () => {
    setPlatform('android');
    const ref = createRef<MapViewHandle>();
    renderReadyMap({ ref, maxZoom: 13 });

    ref.current?.animateCamera({ ...CAMERA, zoom: 16 }, 300);

    expect(mockCommands.animateCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 13 }), {
      duration: 300,
    });
  });

  it('returns to maxZoom after a pinch beyond it on iOS', () => {
    setPlatform('ios');
    renderReadyMap({ maxZoom: 13 });

    moveToZoom(15);

    const [region] = mockCommands.animateToRegion.mock.lastCall;
    expect(region.longitudeDelta).toBe(toMapKitRegion({ ...CAMERA, zoom: 13 }, WIDTH).longitudeDelta);
  });
});

describe('tile layers', () => {
  it('reads a directory layer offline', () => {
    renderReadyMap({ tileLayers: [BUNDLED_LAYER] });

    expect(screen.getByTestId('tiles-5').props).toMatchObject({
      tileCachePath: '/documents/vestige/bundledTiles/light',
      offlineMode: true,
    });
  });

  it('gives a URL layer no cache, which would store error bodies on iOS', () => {
    renderReadyMap({ tileLayers: [WORLD_LAYER] });

    expect(screen.getByTestId('tiles-10').props.tileCachePath).toBeUndefined();
  });

  it('removes a layer below its minZoom', () => {
    renderReadyMap({ tileLayers: [BUNDLED_LAYER, WORLD_LAYER] });

    moveToZoom(4);

    expect(screen.queryByTestId('tiles-10')).toBeNull();
  });

  it('mounts the overlays above a new layer again, in order', () => {
    const circle = <DeviceCircle center={CAMERA} radiusMeters={500} strokeColor="red" fillColor="red" />;
    renderReadyMap({ tileLayers: [WORLD_LAYER], children: circle });

    screen.rerender(<TestMap tileLayers={[BUNDLED_LAYER, WORLD_LAYER]}>{circle}</TestMap>);

    expect(mockMountedIds).toEqual(['tiles-5', 'tiles-10', 'circle']);
  });

  it('keeps the layers below a new layer mounted', () => {
    renderReadyMap({ tileLayers: [BUNDLED_LAYER] });

    screen.rerender(<TestMap tileLayers={[BUNDLED_LAYER, WORLD_LAYER]} />);

    expect(mockMountedIds).toEqual(['tiles-10']);
  });
});

describe('markers', () => {
  function createMarker(contentKey: string): React.JSX.Element {
    const props = { position: CAMERA, width: 36, height: 44, accessibilityLabel: 'Mill', children: null };
    return <DeviceMarker {...props} anchor="bottom" contentKey={contentKey} />;
  }

  it('anchors the bottom edge on both platforms', () => {
    renderReadyMap({ children: createMarker('pin') });

    expect(screen.getByTestId('marker').props).toMatchObject({
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -22 },
    });
  });

  it('draws a new bitmap on Android when contentKey changes', () => {
    setPlatform('android');
    renderReadyMap({ children: createMarker('12 places') });

    screen.rerender(<TestMap>{createMarker('13 places')}</TestMap>);

    expect(mockMountedIds).toEqual(['marker']);
  });

  it('does not report a press on a marker as a press on the map', () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action: 'marker-press' } });

    expect(onPress).not.toHaveBeenCalled();
  });
});
