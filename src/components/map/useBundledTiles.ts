import { useEffect, useState } from 'react';
import type { MapComponents } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';

type Preparation = ReturnType<MapComponents['prepareBundledTiles']>;

/** Maps that are mounted together must not extract the same archive twice. */
const preparations = new WeakMap<MapComponents, Preparation>();

/** Returns `undefined` until the tiles are readable. */
export function useBundledTiles(): Awaited<Preparation> | undefined {
  const { crashReporter, map } = useServices();
  const [sources, setSources] = useState<Awaited<Preparation>>();

  useEffect(() => {
    const preparation = preparations.get(map) ?? map.prepareBundledTiles();
    preparations.set(map, preparation);
    preparation.then(setSources, error => {
      preparations.delete(map);
      crashReporter.reportError(error);
    });
  }, [crashReporter, map]);

  return sources;
}
