import { unzipSync } from 'fflate';
import 'leaflet/dist/leaflet.css';
import darkTilesUrl from '../../../assets/tiles/dark.zip?url';
import lightTilesUrl from '../../../assets/tiles/light.zip?url';
import type { MapComponents, TileSource } from '../../../src/services/mapView';
import type { BrowserFileStore } from '../services/BrowserFileStore';
import { LeafletMapView } from './LeafletMapView';
import { LeafletMarker } from './LeafletMarker';
import { LeafletCircle, LeafletPolyline, LeafletRectangle } from './LeafletShapes';

/** Bundled tiles are extracted into memory on each launch, and not persisted. */
async function extractTiles(files: BrowserFileStore, style: string, archiveUrl: string): Promise<TileSource> {
  const directory = `bundled-tiles/${style}`;
  if (!(await files.hasFile(directory))) {
    const archive = await (await fetch(archiveUrl)).arrayBuffer();
    for (const [name, bytes] of Object.entries(unzipSync(new Uint8Array(archive)))) {
      files.files.set(`${directory}/${name}`, new Blob([new Uint8Array(bytes)]));
    }
  }
  return { type: 'directory', directory };
}

export function createLeafletMap(files: BrowserFileStore): MapComponents {
  return {
    MapView: LeafletMapView,
    MapMarker: LeafletMarker,
    MapCircle: LeafletCircle,
    MapPolyline: LeafletPolyline,
    MapRectangle: LeafletRectangle,
    async prepareBundledTiles() {
      const [light, dark] = await Promise.all([
        extractTiles(files, 'light', lightTilesUrl),
        extractTiles(files, 'dark', darkTilesUrl),
      ]);
      return { light, dark };
    },
  };
}
