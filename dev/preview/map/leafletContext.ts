import type * as Leaflet from 'leaflet';
import { createContext, useContext, useEffect } from 'react';

export const LeafletContext = createContext<Leaflet.Map | null>(null);

export function useLeafletMap(): Leaflet.Map {
  const map = useContext(LeafletContext);
  if (!map) {
    throw new Error('a map child was rendered outside MapView');
  }
  return map;
}

/** Keeps `layer` on the map while the component is mounted. */
export function useLayer(layer: Leaflet.Layer): void {
  const map = useLeafletMap();
  useEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}
