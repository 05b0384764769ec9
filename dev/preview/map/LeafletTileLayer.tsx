import * as Leaflet from 'leaflet';
import { useEffect, useMemo } from 'react';
import type { TileLayer } from '../../../src/services/mapView';
import { useServices } from '../../../src/services/ServicesContext';
import { useLayer } from './leafletContext';

export function LeafletTileLayer({ layer, zIndex }: { layer: TileLayer; zIndex: number }): null {
  const { files } = useServices();
  const { source, minZoom, maxZoom, maxNativeZoom } = layer;
  const sourceType = source.type;
  const template = source.type === 'url' ? source.urlTemplate : `${source.directory}/{z}/{x}/{y}`;

  const tileLayer = useMemo(() => {
    const result = Leaflet.tileLayer(template, { minZoom, maxZoom, maxNativeZoom, updateWhenZooming: false });
    if (sourceType === 'directory') {
      const getTilePath = result.getTileUrl.bind(result);
      result.getTileUrl = coordinates => files.getUri(getTilePath(coordinates));
    }
    return result;
  }, [files, sourceType, template, minZoom, maxZoom, maxNativeZoom]);

  useLayer(tileLayer);
  useEffect(() => {
    tileLayer.setZIndex(zIndex);
  }, [tileLayer, zIndex]);
  return null;
}
