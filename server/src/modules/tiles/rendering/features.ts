import { GeomType, type Feature, type Filter, type JsonObject } from 'protomaps-leaflet';

export type Point = Feature['geom'][number][number];

function matchKinds(geometryType: GeomType, kinds: string[]): Filter {
  return (_zoom, { geomType, props }) => geomType === geometryType && kinds.includes(String(props.kind));
}

export function matchPoints(...kinds: string[]): Filter {
  return matchKinds(GeomType.Point, kinds);
}

export function matchLines(...kinds: string[]): Filter {
  return matchKinds(GeomType.Line, kinds);
}

export function matchPolygons(...kinds: string[]): Filter {
  return matchKinds(GeomType.Polygon, kinds);
}

export function getPopulation(properties: JsonObject): number {
  return Number(properties.population ?? 0);
}

export function getMinZoom(properties: JsonObject): number {
  return Number(properties.min_zoom ?? 0);
}
