import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { MapViewport, MapViewProps } from '../../../src/services/mapView';
import { clamp } from '../../../src/utils/clamp';
import { wrapLongitude } from '../../../src/utils/geo/coordinates';
import { LeafletContext } from './leafletContext';
import { LeafletTileLayer } from './LeafletTileLayer';

const MAX_LATITUDE = 85.05;
const MAX_LEAFLET_ZOOM = 22;

function getViewport(map: Leaflet.Map): MapViewport {
  const { lat, lng } = map.getCenter().wrap();
  const bounds = map.getBounds();
  const spansWorld = bounds.getEast() - bounds.getWest() >= 360;
  return {
    camera: { lat, lng, zoom: map.getZoom() },
    bbox: {
      west: spansWorld ? -180 : wrapLongitude(bounds.getWest()),
      south: clamp(bounds.getSouth(), -MAX_LATITUDE, MAX_LATITUDE),
      east: spansWorld ? 180 : wrapLongitude(bounds.getEast()),
      north: clamp(bounds.getNorth(), -MAX_LATITUDE, MAX_LATITUDE),
    },
  };
}

export function LeafletMapView({ ref, ...props }: MapViewProps): React.JSX.Element {
  const { minZoom, maxZoom, tileLayers, backgroundColor, isInteractive, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Leaflet.Map>(null);
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const [initialCamera] = useState(props.initialCamera);
  const handlePress = useEffectEvent(() => props.onPress?.());
  const handleViewportChange = useEffectEvent((viewport: MapViewport) => props.onViewportChange?.(viewport));

  useEffect(() => {
    const container = containerRef.current!;
    const leafletMap = Leaflet.map(container, {
      center: initialCamera,
      zoom: initialCamera.zoom,
      // Without limits of its own, the map would take those of the first tile layer that is added.
      minZoom: 0,
      maxZoom: MAX_LEAFLET_ZOOM,
      zoomSnap: 0,
      fadeAnimation: false,
      zoomControl: false,
      attributionControl: false,
      worldCopyJump: true,
      trackResize: false,
    });
    leafletMap.on('click', () => handlePress());
    leafletMap.on('moveend', () => handleViewportChange(getViewport(leafletMap)));
    // A covered stack screen has display: none, which is not a change of the viewport.
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth > 0 && container.clientHeight > 0) {
        leafletMap.invalidateSize();
        handleViewportChange(getViewport(leafletMap));
      }
    });
    resizeObserver.observe(container);
    mapRef.current = leafletMap;
    setMap(leafletMap);
    return () => {
      resizeObserver.disconnect();
      leafletMap.remove();
    };
  }, [initialCamera]);

  useEffect(() => {
    map?.setMinZoom(minZoom).setMaxZoom(maxZoom);
  }, [map, minZoom, maxZoom]);

  useImperativeHandle(ref, () => ({
    animateCamera(camera, durationMs) {
      const zoom = clamp(camera.zoom, minZoom, maxZoom);
      mapRef.current?.flyTo(camera, zoom, { animate: durationMs > 0, duration: durationMs / 1000 });
    },
  }));

  // zIndex 0 creates a stacking context that keeps Leaflet's panes below sibling views.
  const style = { position: 'absolute', inset: 0, zIndex: 0, outline: 'none', backgroundColor } as const;
  return (
    <div ref={containerRef} data-testid="map-view" data-interactive={isInteractive} style={style}>
      {map && (
        <LeafletContext value={map}>
          {tileLayers.map((layer, index) => (
            <LeafletTileLayer key={layer.id} layer={layer} zIndex={index} />
          ))}
          {children}
        </LeafletContext>
      )}
    </div>
  );
}
