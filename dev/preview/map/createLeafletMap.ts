import { unzipSync } from 'fflate';
import 'leaflet/dist/leaflet.css';
import type { MapComponents, TileSource } from '../../../src/services/mapView';
import type { BrowserFileStore } from '../services/BrowserFileStore';
import { LeafletMapView } from './LeafletMapView';
import { LeafletMarker } from './LeafletMarker';
import { LeafletCircle, LeafletPolyline } from './LeafletShapes';

const archiveUrls = import.meta.glob<string>('../../../assets/tiles/*.zip', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Bundled tiles are extracted into memory on each launch, and not persisted. */
async function extractTiles(files: BrowserFileStore, style: string): Promise<TileSource> {
  const directory = `bundled-tiles/${style}`;
  const archiveUrl = archiveUrls[`../../../assets/tiles/${style}.zip`];
  if (archiveUrl && !(await files.hasFile(directory))) {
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
    async prepareBundledTiles() {
      const [light, dark] = await Promise.all([extractTiles(files, 'light'), extractTiles(files, 'dark')]);
      return { light, dark };
    },
  };
}
